import clamp from 'lodash/clamp';
import memoize from 'lodash/memoize';
import { HOUR_MS } from '../../src/domain/dates';
import { createClimate } from './climate';
import { createFrontSampler } from './fronts';
import { sampleNoise } from './noise';
import {
  SNOW_CM_PER_WATER_MM,
  type HourWeather,
  type Site,
  type SiteWeather,
  type WeatherModel,
} from './weatherModel';

const SECONDS_PER_HOUR = 3600;
const CALM_WIND_KMH = 8;
const GUST_FACTOR = 1.7;
/** Precipitation at this hourly rate hides the sun completely. */
const OVERCAST_PRECIPITATION_MM = 0.1;
/** New snow adds to the depth, less with each hour, until it has settled into the snowpack. */
const SETTLING_HOUR_COUNT = 96;

export type StormOptions = { seed?: number };

/**
 * Synthetic weather. Every value is a function of the integer `seed`, the site and the hour alone,
 * so requests made at different times agree wherever they overlap.
 */
export function createStormModel({ seed = 1 }: StormOptions = {}): WeatherModel {
  return (site) => createSiteWeather(site, seed);
}

function createSiteWeather(site: Site, seed: number): SiteWeather {
  const climate = createClimate(site);
  const sampleFronts = createFrontSampler(site, seed);
  // Higher summits catch more precipitation and wind, and some valleys are snowier than the next.
  const exposure = 0.6 + site.elevationM / 7000;
  const terrainFactor = 0.7 + 0.6 * sampleNoise([seed], 2 * site.lon, 3 * site.lat);

  const getHour = memoize((timestampMs: number): HourWeather => {
    const effect = sampleFronts(timestampMs);
    const temperatureC = climate.getTemperatureC(timestampMs) + effect.temperatureOffsetC;
    const exactMm = effect.precipitationMm * climate.wetness * exposure * terrainFactor;
    // In steps of 0.1 mm, the hourly values on the wire add up to the daily ones exactly.
    const precipitationMm = Math.round(exactMm * 10) / 10;
    const windKmh = (CALM_WIND_KMH + effect.windKmh) * exposure;
    const clearFraction = clamp(1 - exactMm / OVERCAST_PRECIPITATION_MM, 0, 1);
    return {
      temperatureC,
      precipitationMm,
      snowfallCm: temperatureC < 0 ? precipitationMm * SNOW_CM_PER_WATER_MM : 0,
      windKmh,
      gustKmh: windKmh * GUST_FACTOR,
      sunshineSeconds: climate.isDaylight(timestampMs) ? clearFraction * SECONDS_PER_HOUR : 0,
    };
  });

  function getSnowDepthM(timestampMs: number): number {
    let newSnowCm = 0;
    for (let ageHours = 0; ageHours < SETTLING_HOUR_COUNT; ageHours += 1) {
      const { snowfallCm } = getHour(timestampMs - ageHours * HOUR_MS);
      newSnowCm += snowfallCm * (1 - ageHours / SETTLING_HOUR_COUNT);
    }
    return climate.getSnowpackM(timestampMs) * terrainFactor + newSnowCm / 100;
  }

  return { utcOffsetSeconds: climate.utcOffsetHours * SECONDS_PER_HOUR, getHour, getSnowDepthM };
}
