import type { Coordinates } from '../../src/domain/geo';

/** Open-Meteo's fixed ratio of snowfall to its water equivalent. */
export const SNOW_CM_PER_WATER_MM = 0.7;

export type Site = Coordinates & { elevationM: number };

/** Amounts cover the hour that ends at the timestamp. */
export type HourWeather = {
  temperatureC: number;
  /** Water equivalent, snow included. */
  precipitationMm: number;
  snowfallCm: number;
  windKmh: number;
  gustKmh: number;
  sunshineSeconds: number;
};

/** The weather at one site. Timestamps are whole UTC hours, and `null` is a gap in the data. */
export type SiteWeather = {
  utcOffsetSeconds: number;
  getHour(timestampMs: number): HourWeather | null;
  getSnowDepthM(timestampMs: number): number | null;
};

export type WeatherModel = (site: Site) => SiteWeather;
