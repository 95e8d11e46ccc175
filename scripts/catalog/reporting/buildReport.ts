import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import max from 'lodash/max';
import pick from 'lodash/pick';
import { countDaysBetween, type IsoDate } from '../../../src/domain/dates';
import { REGION_IDS, type RegionId } from '../../../src/domain/regions';
import { MIN_NEAR_PLACE_COUNT } from '../model/lodgingSelection';
import { getMedian } from '../model/median';
import { buildCatalog, type CatalogEntry } from '../packing/buildCatalog';
import { joinResorts, type ResortRows } from '../tables/joinResorts';
import type { Tables } from '../tables/schema';

/** Keyed by column heading. An age is `null` where no row is dated. */
type Figures = Record<string, number | null>;
type FiguresByRegion = Partial<Record<RegionId, Figures>>;

type Report = {
  coverage: FiguresByRegion;
  medianAgeDays: FiguresByRegion;
  maxAgeDays: FiguresByRegion;
  ratesAgeDays: number;
};

function hasEnoughPlaces({ surroundings }: CatalogEntry): boolean {
  return surroundings.bases.flatMap((base) => base.lodgings).length >= MIN_NEAR_PLACE_COUNT;
}

function countCoverage(resorts: ResortRows[], idsWithEnoughPlaces: Set<string>): Figures {
  const countResorts = (predicate: (rows: ResortRows) => boolean): number =>
    resorts.filter(predicate).length;
  return {
    All: resorts.length,
    Main: countResorts(({ resort }) => resort.is_main),
    Ticket: countResorts(({ ticket }) => ticket !== undefined),
    Season: countResorts(({ season }) => season !== undefined),
    Pass: countResorts(({ passResorts }) => passResorts.length > 0),
    '5+ places': countResorts(({ resort }) => idsWithEnoughPlaces.has(resort.id)),
    Surveyed: countResorts(({ lodgingSurvey }) => lodgingSurvey !== undefined),
    Media: countResorts(({ media }) => media.length > 0),
  };
}

/** A year or a month counts from its first day. */
function listAgesDays(resorts: ResortRows[], today: IsoDate): Record<string, number[]> {
  const rowsByHeading: Record<string, { date: string | null }[]> = {
    'Ski areas': resorts.map(({ area }) => area),
    Lodging: resorts.flatMap(({ lodging }) => lodging),
    Tickets: resorts.flatMap(({ ticket }) => ticket ?? []),
    Seasons: resorts.flatMap(({ season }) => season ?? []),
    Passes: resorts.flatMap(({ passResorts }) => passResorts),
    Media: resorts.flatMap(({ media }) => media),
  };
  return mapValues(rowsByHeading, (rows) =>
    rows.flatMap(({ date }) => (date ? countDaysBetween(date, today) : [])),
  );
}

export function buildReport(tables: Tables, today: IsoDate): Report {
  const { entries, rates } = buildCatalog(tables);
  const idsWithEnoughPlaces = new Set(
    entries.filter(hasEnoughPlaces).map(({ resort }) => resort.id),
  );
  // `pick` orders the keys as in `REGION_IDS`.
  const resortsByRegion = pick(groupBy(joinResorts(tables), 'resort.region'), REGION_IDS);
  const summarizeAges = (summarize: (ages: number[]) => number | null): FiguresByRegion =>
    mapValues(resortsByRegion, (resorts) => mapValues(listAgesDays(resorts, today), summarize));

  return {
    coverage: mapValues(resortsByRegion, (resorts) => countCoverage(resorts, idsWithEnoughPlaces)),
    medianAgeDays: summarizeAges((ages) => (ages.length > 0 ? Math.round(getMedian(ages)) : null)),
    maxAgeDays: summarizeAges((ages) => max(ages) ?? null),
    ratesAgeDays: countDaysBetween(rates.date, today),
  };
}
