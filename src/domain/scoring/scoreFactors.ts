import { FORECAST_DAY_COUNT, type ConditionsByResort } from '../conditions';
import { countDaysBetween, listDates } from '../dates';
import { getMedian } from '../median';
import type { Resort } from '../resort';
import type { Trip } from '../trip';
import type { Factor } from '../weights';
import { isInField, isWithinTravelLimit, type FieldCriteria } from './field';
import { measureResort, type MeasureContext, type MeasuredResort } from './measureResort';
import { createNormalizer, NEUTRAL_SCORE } from './normalize';

const FRESH_SNOW_SHARE = 0.6;
const BASE_SHARE = 0.4;
/** Modelled snow amounts that differ by less than this differ mostly by noise. */
const MIN_SNOW_SPAN_CM = 10;

export type ScoringContext = Omit<MeasureContext, 'tripDates'> &
  FieldCriteria & { travelLimitKm: number | null };

/** Each score is 0 to 100. A factor without data scores 0. */
export type FactorScores = Record<Factor, number>;

export type ScoredResort = MeasuredResort & {
  scores: FactorScores;
  /** The factors that can count towards a total. They are the same for the whole region. */
  activeFactors: readonly Factor[];
};

/** `null` if `factor` does not count. */
export function getActiveScore(scored: ScoredResort, factor: Factor): number | null {
  return scored.activeFactors.includes(factor) ? scored.scores[factor] : null;
}

function createScorer(field: readonly MeasuredResort[]): (resort: MeasuredResort) => FactorScores {
  function listKnown(getValue: (resort: MeasuredResort) => number | null | undefined): number[] {
    return field.map(getValue).filter((value) => typeof value === 'number');
  }

  const basesCm = listKnown(({ outlook }) => outlook?.snow.baseCm);
  const freshCms = listKnown(({ outlook }) => outlook?.freshSnow?.scoredCm);
  const medianBaseCm = getMedian(basesCm);
  const normalizeBase = createNormalizer(basesCm, MIN_SNOW_SPAN_CM);
  const normalizeFresh = createNormalizer(freshCms, MIN_SNOW_SPAN_CM);
  const normalizeTicket = createNormalizer(listKnown((resort) => resort.dailyTicketEur));
  const normalizeLodging = createNormalizer(listKnown((resort) => resort.nightlyLodgingEur));
  const normalizeDistance = createNormalizer(listKnown((resort) => resort.distanceKm));

  function scoreSnow({ outlook }: MeasuredResort): number {
    if (!outlook?.freshSnow) return 0;
    const baseCm = outlook.snow.baseCm ?? medianBaseCm;
    const baseScore = baseCm === null ? NEUTRAL_SCORE : normalizeBase(baseCm);
    return FRESH_SNOW_SHARE * normalizeFresh(outlook.freshSnow.scoredCm) + BASE_SHARE * baseScore;
  }

  return (resort) => ({
    snow: scoreSnow(resort),
    weather: resort.outlook?.weather?.score ?? 0,
    price: 100 - normalizeTicket(resort.dailyTicketEur),
    lodging:
      resort.nightlyLodgingEur === null ? 0 : 100 - normalizeLodging(resort.nightlyLodgingEur),
    distance: resort.distanceKm === null ? 0 : 100 - normalizeDistance(resort.distanceKm),
  });
}

function isBeyondForecast(trip: Trip, resorts: readonly MeasuredResort[]): boolean {
  if (resorts.some(({ outlook }) => outlook !== null)) {
    return !resorts.some(({ outlook }) => outlook?.freshSnow ?? outlook?.weather);
  }
  return resorts.some(({ today }) => countDaysBetween(today, trip.from) >= FORECAST_DAY_COUNT);
}

function listActiveFactors(
  { trip, origin }: ScoringContext,
  resorts: readonly MeasuredResort[],
): Factor[] {
  const factors: Factor[] = [];
  if (trip === null || !isBeyondForecast(trip, resorts)) factors.push('snow', 'weather');
  factors.push('price');
  if (trip === null || trip.nightCount > 0) factors.push('lodging');
  if (origin !== null) factors.push('distance');
  return factors;
}

/** Scores all of `resorts`. Only the field within the travel limit sets the scales. */
export function scoreFactors(
  resorts: readonly Resort[],
  conditionsByResort: ConditionsByResort,
  context: ScoringContext,
): ScoredResort[] {
  const measureContext = { ...context, tripDates: context.trip && listDates(context.trip) };
  const measuredResorts = resorts.map((resort) =>
    measureResort(resort, conditionsByResort[resort.id], measureContext),
  );
  const scoreResort = createScorer(
    measuredResorts.filter(
      ({ resort, distanceKm }) =>
        isInField(resort, context) && isWithinTravelLimit(distanceKm, context.travelLimitKm),
    ),
  );

  const activeFactors = listActiveFactors(context, measuredResorts);

  return measuredResorts.map((measured) => ({
    ...measured,
    scores: scoreResort(measured),
    activeFactors,
  }));
}
