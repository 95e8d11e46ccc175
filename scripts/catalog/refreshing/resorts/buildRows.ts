import minBy from 'lodash/minBy';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { IsoDate } from '../../../../src/domain/dates';
import type { RowValues } from '../../tables/schema';
import { parseWebsite } from '../parseTags';
import { getAreaIds } from './matchAreas';
import type { UpstreamArea } from './openSkiDataClient';
import { countLifts, type Lift } from './operatingLifts';

type AreaRow = RowValues<'skiAreas'>;
type PisteCells = Pick<AreaRow, Extract<keyof AreaRow, `${string}_km`>>;

const SOURCE_ID = 'openskidata';

function buildPisteCells({ statistics }: UpstreamArea): PisteCells {
  const runs = statistics?.runs.byActivity.downhill?.byDifficulty ?? {};
  const allRuns = Object.values(runs);
  const sumKm = (...groups: ({ lengthInKm: number } | undefined)[]): number | null => {
    const lengthKm = sumBy(groups, (group) => group?.lengthInKm ?? 0);
    return allRuns.length > 0 ? round(lengthKm, 1) : null;
  };
  return {
    piste_km: sumKm(...allRuns),
    novice_km: sumKm(runs.novice),
    easy_km: sumKm(runs.easy),
    intermediate_km: sumKm(runs.intermediate),
    advanced_km: sumKm(runs.advanced),
    expert_km: sumKm(runs.expert, runs.freeride, runs.extreme),
  };
}

/**
 * Keeps the center, the countries and the run convention of `currentRow`.
 * Returns `null` if `area` has no elevations or `lifts` is empty.
 */
export function buildAreaRow(
  currentRow: AreaRow,
  area: UpstreamArea,
  lifts: Lift[],
  date: IsoDate,
): AreaRow | null {
  // Pistes take precedence, since a sightseeing lift can end far above the skiing.
  const baseElevM = area.statistics?.runs.minElevation ?? area.statistics?.lifts.minElevation;
  const summitElevM = area.statistics?.runs.maxElevation ?? area.statistics?.lifts.maxElevation;
  if (typeof baseElevM !== 'number' || typeof summitElevM !== 'number') return null;
  const summitLift = minBy(lifts, ({ top }) => Math.abs((top.elevationM ?? 0) - summitElevM));
  if (!summitLift) return null;

  return {
    ...currentRow,
    ...getAreaIds(area),
    ...buildPisteCells(area),
    map_name: area.name ?? currentRow.map_name,
    summit_lat: summitLift.top.lat,
    summit_lon: summitLift.top.lon,
    base_elev_m: Math.round(baseElevM),
    summit_elev_m: Math.round(summitElevM),
    lift_count: countLifts(lifts),
    website: parseWebsite(area.websites) ?? currentRow.website,
    source: SOURCE_ID,
    date,
  };
}

export function buildLiftRows(
  resortId: string,
  lifts: Lift[],
  date: IsoDate,
): RowValues<'lifts'>[] {
  return sortBy(lifts, 'osmId').map(({ osmId, name, bottom, top }) => ({
    resort_id: resortId,
    osm_id: osmId,
    name,
    bottom_lat: bottom.lat,
    bottom_lon: bottom.lon,
    top_lat: top.lat,
    top_lon: top.lon,
    source: SOURCE_ID,
    date,
  }));
}
