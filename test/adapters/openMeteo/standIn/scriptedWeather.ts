import clamp from 'lodash/clamp';
import {
  SNOW_CM_PER_WATER_MM,
  type HourWeather,
  type SiteWeather,
  type WeatherModel,
} from '../../../../dev/weather/weatherModel';
import type { DayWeather } from '../../../../src/domain/conditions';
import { getDateAtOffset, SECOND_MS, type IsoDate } from '../../../../src/domain/dates';

const COLDEST_HOUR = 5;
const WARMEST_HOUR = 14;

/** Daily values to force. `precipitationMm` defaults to the water in a scripted `snowfallCm`. */
export type DayScript = Partial<Record<Exclude<keyof DayWeather, 'date'>, number>> & {
  /**
   * The local hour whose timestamp carries all of the day's snowfall and precipitation. With the
   * default of 0, the 72-hour snowfall is that of today and the two days before, at any time of day.
   */
  precipitationHour?: number;
};

export type WeatherScript = {
  utcOffsetSeconds?: number;
  snowDepthM?: number | null;
  everyDay?: DayScript;
  /** By resort-local date, over `everyDay`. With `null`, all values of that date are null. */
  days?: Record<IsoDate, DayScript | null>;
};

/** Synthetic and the same everywhere: UTC, dry, −8 to −3 °C, 10 km/h, 6 h of sun, 1 m of snow. */
export const calmModel: WeatherModel = () => ({
  utcOffsetSeconds: 0,
  getSnowDepthM: () => 1,
  getHour: (timestampMs) => ({
    temperatureC: new Date(timestampMs).getUTCHours() < 12 ? -8 : -3,
    precipitationMm: 0,
    snowfallCm: 0,
    windKmh: 10,
    gustKmh: 20,
    sunshineSeconds: 900,
  }),
});

export function applyWeatherScript(base: SiteWeather, script: WeatherScript): SiteWeather {
  const { utcOffsetSeconds = base.utcOffsetSeconds, snowDepthM, everyDay, days } = script;
  return {
    utcOffsetSeconds,
    getSnowDepthM: (timestampMs) =>
      snowDepthM === undefined ? base.getSnowDepthM(timestampMs) : snowDepthM,
    getHour(timestampMs) {
      const day = days?.[getDateAtOffset(timestampMs, utcOffsetSeconds)];
      const baseHour = base.getHour(timestampMs);
      if (day === null || baseHour === null) return null;
      const localHour = new Date(timestampMs + utcOffsetSeconds * SECOND_MS).getUTCHours();
      return applyDayScript(baseHour, { ...everyDay, ...day }, localHour);
    },
  };
}

function applyDayScript(base: HourWeather, day: DayScript, localHour: number): HourWeather {
  const { snowfallCm, sunshineHours, precipitationHour = 0 } = day;
  const snowWaterMm = snowfallCm === undefined ? undefined : snowfallCm / SNOW_CM_PER_WATER_MM;

  function getHourAmount(dayAmount: number | undefined) {
    if (dayAmount === undefined) return undefined;
    return localHour === precipitationHour ? dayAmount : 0;
  }

  return {
    temperatureC: getTemperatureC(base.temperatureC, day, localHour),
    precipitationMm: getHourAmount(day.precipitationMm ?? snowWaterMm) ?? base.precipitationMm,
    snowfallCm: getHourAmount(snowfallCm) ?? base.snowfallCm,
    windKmh: day.windMaxKmh ?? base.windKmh,
    gustKmh: day.gustMaxKmh ?? base.gustKmh,
    sunshineSeconds:
      sunshineHours === undefined ? base.sunshineSeconds : (sunshineHours * 3600) / 24,
  };
}

function getTemperatureC(baseC: number, { tMinC, tMaxC }: DayScript, localHour: number) {
  if (localHour === COLDEST_HOUR && tMinC !== undefined) return tMinC;
  if (localHour === WARMEST_HOUR && tMaxC !== undefined) return tMaxC;
  return clamp(baseC, tMinC ?? -Infinity, tMaxC ?? Infinity);
}
