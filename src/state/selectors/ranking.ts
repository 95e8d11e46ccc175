import difference from 'lodash/difference';
import memoize from 'lodash/memoize';
import { isInArea } from '../../domain/areas';
import { applyFilters, listActiveFilters, type ActiveFilter } from '../../domain/filters';
import type { RegionId } from '../../domain/regions';
import type { Resort } from '../../domain/resort';
import { rankResorts, type RankedResort } from '../../domain/scoring/rank';
import {
  scoreFactors,
  type ScoredResort,
  type ScoringContext,
} from '../../domain/scoring/scoreFactors';
import { FACTORS, getEffectiveWeights, type Factor, type Weights } from '../../domain/weights';
import type { AppState } from '../appState';
import { createSelector, type Selector } from './createSelector';
import {
  selectHeldPasses,
  selectOrigin,
  selectRegionId,
  selectTrip,
  selectWeights,
} from './preferences';
import { selectConditions, selectIsListed, selectRegionResorts } from './resorts';

/** The steps from a region's catalog to its rows. Each is recomputed only if its inputs change. */
type RankingSelectors = {
  /** Every resort of the region, on the scales of the field. */
  selectScoredResorts: Selector<ScoredResort[]>;
  selectActiveFactors: Selector<readonly Factor[]>;
  /** The field and the favourites, before filters. */
  selectListedResorts: Selector<ScoredResort[]>;
  selectActiveFilters: Selector<ActiveFilter[]>;
  /** The smaller hills that pass the filters but are not listed. */
  selectUnlistedResorts: Selector<ScoredResort[]>;
  /** The listed resorts that pass the filters. */
  selectVisibleResorts: Selector<ScoredResort[]>;
  selectEffectiveWeights: Selector<Weights>;
  selectRows: Selector<RankedResort[]>;
};

export function selectTravelLimitKm(state: AppState): number | null {
  return selectOrigin(state) === null ? null : state.user.filters.travelLimitKm;
}

const selectScoringContext: Selector<ScoringContext> = createSelector(
  [
    (state) => state.nowMs,
    selectTrip,
    selectOrigin,
    selectHeldPasses,
    (state) => state.rates,
    (state) => state.user.filters.includesSmallHills,
    selectTravelLimitKm,
  ],
  (nowMs, trip, origin, heldPasses, rates, includesSmallHills, travelLimitKm) => ({
    nowMs,
    trip,
    origin,
    heldPasses,
    rates,
    includesSmallHills,
    travelLimitKm,
  }),
);

function createRankingSelectors(regionId: RegionId): RankingSelectors {
  const selectResorts: Selector<readonly Resort[]> = (state) =>
    selectRegionResorts(state, regionId);

  const selectScoredResorts = createSelector(
    [selectResorts, selectConditions, selectScoringContext],
    scoreFactors,
  );

  const selectListedResorts = createSelector(
    [selectScoredResorts, selectIsListed],
    (resorts, isListed) => resorts.filter(({ resort }) => isListed(resort)),
  );

  const selectActiveFilters = createSelector(
    [
      selectResorts,
      (state) => state.user.filters,
      selectTravelLimitKm,
      (state) => state.user.favouriteIds,
    ],
    (resorts, filters, travelLimitKm, favouriteIds) => {
      // Areas chosen in another region do not apply to this one.
      const areaIds = filters.areaIds.filter((id) =>
        resorts.some((resort) => isInArea(resort, id)),
      );
      return listActiveFilters({ ...filters, areaIds, travelLimitKm }, favouriteIds);
    },
  );

  const selectVisibleResorts = createSelector(
    [selectListedResorts, selectActiveFilters],
    applyFilters,
  );

  const selectUnlistedResorts = createSelector(
    [selectScoredResorts, selectListedResorts, selectActiveFilters],
    (resorts, listedResorts, filters) => applyFilters(difference(resorts, listedResorts), filters),
  );

  const selectActiveFactors: Selector<readonly Factor[]> = (state) =>
    selectScoredResorts(state)[0]?.activeFactors ?? FACTORS;

  const selectEffectiveWeights = createSelector(
    [selectWeights, selectActiveFactors],
    getEffectiveWeights,
  );

  const selectRows = createSelector(
    [selectVisibleResorts, selectEffectiveWeights, (state) => (selectTrip(state) ? 'trip' : 'now')],
    rankResorts,
  );

  return {
    selectScoredResorts,
    selectActiveFactors,
    selectListedResorts,
    selectActiveFilters,
    selectUnlistedResorts,
    selectVisibleResorts,
    selectEffectiveWeights,
    selectRows,
  };
}

/** One set of selectors for each region, so that every screen reads the same scored records. */
export const getRankingSelectors: (regionId: RegionId) => RankingSelectors =
  memoize(createRankingSelectors);

/** The selectors of the region that the Ranking screen shows. */
export function selectRankingSelectors(state: AppState): RankingSelectors {
  return getRankingSelectors(selectRegionId(state));
}
