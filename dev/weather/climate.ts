import clamp from 'lodash/clamp';
import { DAY_MS, HOUR_MS } from '../../src/domain/dates';
import type { Site } from './weatherModel';

// All figures in this file are synthetic: chosen to look plausible, and fitted to no data.

const YEAR_MS = 365.2425 * DAY_MS;
const COLDEST_DAY_OF_YEAR = 20;
const DEEPEST_SNOW_DAY_OF_YEAR = 60;
const SHORTEST_DAY_OF_YEAR = 355;
const LAPSE_RATE_C_PER_M = 0.006;

type ClimateZone = {
  /** Standard time all year. */
  utcOffsetHours: number;
  /** Added to the temperature in midwinter. */
  winterOffsetC: number;
  /** Multiplies precipitation and snow depth. */
  wetness: number;
};

/** The weather at one site before any front acts on it. */
export type Climate = ClimateZone & {
  getTemperatureC(timestampMs: number): number;
  getSnowpackM(timestampMs: number): number;
  isDaylight(timestampMs: number): boolean;
};

function getClimateZone({ lat, lon }: Site): ClimateZone {
  const solarOffsetHours = Math.round(lon / 15);
  if (lat < 0) {
    if (lon < 0) return { utcOffsetHours: -3, winterOffsetC: -2, wetness: 1 }; // Andes
    if (lon < 160) return { utcOffsetHours: 10, winterOffsetC: -5, wetness: 0.8 }; // Australia
    return { utcOffsetHours: 12, winterOffsetC: -1, wetness: 1 }; // New Zealand
  }
  if (lon > 70) return { utcOffsetHours: 8, winterOffsetC: -12, wetness: 0.3 }; // China
  if (lon > -30) return { utcOffsetHours: 1, winterOffsetC: 0, wetness: 1 }; // Alps
  // North America from east to west: the Appalachians and plains, the Rockies, the coast ranges.
  if (lon > -102) return { utcOffsetHours: solarOffsetHours, winterOffsetC: -11, wetness: 0.8 };
  if (lon > -119) return { utcOffsetHours: solarOffsetHours, winterOffsetC: -1, wetness: 0.8 };
  return { utcOffsetHours: solarOffsetHours, winterOffsetC: 1, wetness: 1.4 };
}

export function createClimate(site: Site): Climate {
  const zone = getClimateZone(site);
  const winterSeaLevelC = 7 - 0.7 * (Math.abs(site.lat) - 45);
  const winterMeanC = winterSeaLevelC - LAPSE_RATE_C_PER_M * site.elevationM;
  const peakSnowpackM = zone.wetness * clamp(-0.17 * (winterMeanC + zone.winterOffsetC), 0.1, 2.6);

  /** 1 on `northernPeakDay` and 0 half a year later. The southern hemisphere is the reverse. */
  function getSeasonWeight(timestampMs: number, northernPeakDay: number): number {
    const wave = Math.cos((2 * Math.PI * (timestampMs - northernPeakDay * DAY_MS)) / YEAR_MS);
    return (1 + (site.lat < 0 ? -wave : wave)) / 2;
  }

  function getSolarHour(timestampMs: number): number {
    return (timestampMs / HOUR_MS + site.lon / 15) % 24;
  }

  return {
    ...zone,
    getTemperatureC(timestampMs) {
      const winterWeight = getSeasonWeight(timestampMs, COLDEST_DAY_OF_YEAR);
      const seasonalC = winterWeight * zone.winterOffsetC + (1 - winterWeight) * 17;
      const diurnalC = 3 * Math.cos((2 * Math.PI * (getSolarHour(timestampMs) - 14)) / 24);
      return winterMeanC + seasonalC + diurnalC;
    },
    getSnowpackM(timestampMs) {
      const weight = getSeasonWeight(timestampMs, DEEPEST_SNOW_DAY_OF_YEAR);
      return peakSnowpackM * Math.max(0, 1.5 * weight - 0.5);
    },
    isDaylight(timestampMs) {
      const dayLengthHours = 15 - 7 * getSeasonWeight(timestampMs, SHORTEST_DAY_OF_YEAR);
      return Math.abs(getSolarHour(timestampMs) - 12) < dayLengthHours / 2;
    },
  };
}
