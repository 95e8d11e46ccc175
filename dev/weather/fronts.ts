import memoize from 'lodash/memoize';
import { HOUR_MS } from '../../src/domain/dates';
import { hashToUnit, interpolateSmoothly, sampleNoise } from './noise';
import type { Site } from './weatherModel';

// A front passes every site once a period, travelling east. Noise fields decide where it is wet,
// windy or warm, so that neighbours share their weather and a region rarely has just one kind.
const PERIOD_HOURS = 48;
const TRAVEL_HOURS_PER_DEGREE = 1.6;
/** Consecutive fronts share a storm track, which gives a site wet spells and dry spells. */
const FRONTS_PER_TRACK = 4;
/** Tracks are diagonal bands, spaced so that the Alps always span a wet one and a dry one. */
const TRACK_SPACING_DEGREES = 9;

const MAX_PRECIPITATION_MM_PER_HOUR = 5;
const MAX_GALE_KMH = 70;
const MAX_WARMING_C = 13;
const AIR_MASS_SPAN_C = 10;

const FIELD_KEYS = { start: 1, length: 2, track: 3, moisture: 4, gale: 5, warmth: 6, airMass: 7 };

/** What the fronts add to a site's climate in one hour. */
export type FrontEffect = {
  precipitationMm: number;
  windKmh: number;
  temperatureOffsetC: number;
};

type Front = {
  /** The part of the period in which the front is active, as fractions of the period. */
  start: number;
  length: number;
  peakPrecipitationMm: number;
  peakWindKmh: number;
  peakWarmingC: number;
  /** The temperature anomaly at the start of the period. */
  airMassC: number;
};

export function createFrontSampler(site: Site, seed: number): (timestampMs: number) => FrontEffect {
  const getFront = memoize((frontIndex: number) => createFront(site, seed, frontIndex));

  return (timestampMs) => {
    const position = (timestampMs / HOUR_MS - site.lon * TRAVEL_HOURS_PER_DEGREE) / PERIOD_HOURS;
    const frontIndex = Math.floor(position);
    const phase = position - frontIndex;
    const front = getFront(frontIndex);
    const progress = (phase - front.start) / front.length;
    const intensity = progress > 0 && progress < 1 ? Math.sin(Math.PI * progress) : 0;
    const airMassC = interpolateSmoothly(front.airMassC, getFront(frontIndex + 1).airMassC, phase);
    return {
      precipitationMm: intensity * front.peakPrecipitationMm,
      windKmh: intensity * front.peakWindKmh,
      temperatureOffsetC: airMassC + intensity * front.peakWarmingC,
    };
  };
}

function createFront({ lat, lon }: Site, seed: number, frontIndex: number): Front {
  /** A feature spans `widthDegrees` of longitude and half as much latitude. */
  function sampleField(fieldKey: number, index: number, widthDegrees: number): number {
    return sampleNoise([seed, fieldKey, index], lon / widthDegrees, (2 * lat) / widthDegrees);
  }

  const length = 0.45 + 0.25 * hashToUnit(seed, FIELD_KEYS.length, frontIndex);
  const trackPhase = hashToUnit(seed, FIELD_KEYS.track, Math.floor(frontIndex / FRONTS_PER_TRACK));
  const trackAngle = 2 * Math.PI * ((lon + lat) / TRACK_SPACING_DEGREES + trackPhase);
  const track = 0.47 + 0.33 * Math.sin(trackAngle);
  const moisture = sampleField(FIELD_KEYS.moisture, frontIndex, 2.5);
  const storminess = scaleExcess((track + moisture) / 2, 0.45);
  const gale = scaleExcess(sampleField(FIELD_KEYS.gale, frontIndex, 5), 0.65);
  const warmth = scaleExcess(sampleField(FIELD_KEYS.warmth, frontIndex, 7), 0.65);
  return {
    start: (1 - length) * hashToUnit(seed, FIELD_KEYS.start, frontIndex),
    length,
    peakPrecipitationMm: MAX_PRECIPITATION_MM_PER_HOUR * storminess ** 1.3,
    peakWindKmh: 6 * moisture + 20 * storminess + MAX_GALE_KMH * gale,
    peakWarmingC: MAX_WARMING_C * warmth,
    airMassC: AIR_MASS_SPAN_C * (sampleField(FIELD_KEYS.airMass, frontIndex, 20) - 0.5),
  };
}

/** Maps `threshold`..1 to 0..1, and any lower `value` to 0. */
function scaleExcess(value: number, threshold: number): number {
  return Math.max(0, (value - threshold) / (1 - threshold));
}
