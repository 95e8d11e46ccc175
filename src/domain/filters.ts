import { isInArea, listNarrowestAreas, type AreaId } from './areas';
import type { ResortId } from './resort';
import { isWithinTravelLimit } from './scoring/field';
import type { ScoredResort } from './scoring/scoreFactors';
import { suitsSkillLevel, type SkillLevel } from './terrain';

export type Filters = {
  passesOnly: boolean;
  favouritesOnly: boolean;
  areaIds: AreaId[];
  minPisteKm: number | null;
  minSummitElevM: number | null;
  skillLevel: SkillLevel | null;
  /** Also narrows the field that sets the score scales. */
  travelLimitKm: number | null;
  /** Widens the field to the whole region. */
  includesSmallHills: boolean;
};

export const DEFAULT_FILTERS: Filters = {
  passesOnly: false,
  favouritesOnly: false,
  areaIds: [],
  minPisteKm: null,
  minSummitElevM: null,
  skillLevel: null,
  travelLimitKm: null,
  includesSmallHills: false,
};

/** The filters that hide rows. */
export type FilterName = Exclude<keyof Filters, 'includesSmallHills'>;

export type ActiveFilter = { name: FilterName; matches: (resort: ScoredResort) => boolean };

export function listActiveFilters(
  filters: Filters,
  favouriteIds: readonly ResortId[],
): ActiveFilter[] {
  const { minPisteKm, minSummitElevM, skillLevel, travelLimitKm } = filters;
  const areaIds = listNarrowestAreas(filters.areaIds);
  const active: ActiveFilter[] = [];
  function addFilter(name: FilterName, matches: ActiveFilter['matches']): void {
    active.push({ name, matches });
  }

  if (filters.passesOnly) {
    addFilter('passesOnly', ({ passCoverage }) => passCoverage.length > 0);
  }
  if (filters.favouritesOnly) {
    addFilter('favouritesOnly', ({ resort }) => favouriteIds.includes(resort.id));
  }
  if (travelLimitKm !== null) {
    addFilter('travelLimitKm', ({ distanceKm }) => isWithinTravelLimit(distanceKm, travelLimitKm));
  }
  if (areaIds.length > 0) {
    addFilter('areaIds', ({ resort }) => areaIds.some((areaId) => isInArea(resort, areaId)));
  }
  if (minPisteKm !== null) {
    addFilter('minPisteKm', ({ resort }) => (resort.pistes?.totalKm ?? 0) >= minPisteKm);
  }
  if (minSummitElevM !== null) {
    addFilter('minSummitElevM', ({ resort }) => resort.summitElevM >= minSummitElevM);
  }
  if (skillLevel !== null) {
    addFilter(
      'skillLevel',
      ({ resort }) => resort.pistes !== null && suitsSkillLevel(resort.pistes, skillLevel),
    );
  }
  return active;
}

export function applyFilters(
  resorts: readonly ScoredResort[],
  filters: readonly ActiveFilter[],
): ScoredResort[] {
  return resorts.filter((resort) => filters.every(({ matches }) => matches(resort)));
}

/** The filters to clear so that some of `resorts` remain. Earlier `filters` are kept first. */
export function listBlockingFilters(
  resorts: readonly ScoredResort[],
  filters: readonly ActiveFilter[],
): FilterName[] {
  const blockingNames: FilterName[] = [];
  let remaining = resorts;
  for (const filter of filters) {
    const matching = remaining.filter(filter.matches);
    if (matching.length === 0) blockingNames.push(filter.name);
    else remaining = matching;
  }
  return blockingNames;
}
