import { SourceType } from 'openskidata-format';
import { listSourceIds, type UpstreamArea } from './openSkiDataClient';

/** The id columns of `skiAreas` and `excludedAreas`. */
type AreaIds = { osm_ids: string[]; skimap_ids: string[]; wikidata_id?: string | null };

/** Holds only the rows that match at least one area. */
export type AreasByRow = Map<AreaIds, UpstreamArea[]>;

/** In order of precedence. Linked areas often share a Skimap.org or Wikidata id. */
const ID_SELECTORS: ((ids: AreaIds) => string[])[] = [
  (ids) => ids.osm_ids,
  (ids) => ids.skimap_ids,
  (ids) => (ids.wikidata_id ? [ids.wikidata_id] : []),
];

export function getAreaIds(area: UpstreamArea): Required<AreaIds> {
  return {
    osm_ids: listSourceIds(area, SourceType.OPENSTREETMAP),
    skimap_ids: listSourceIds(area, SourceType.SKIMAP_ORG),
    wikidata_id: area.wikidataID,
  };
}

/** Each type of id compares only the rows and areas that the preceding types left unmatched. */
export function matchAreas(rows: AreaIds[], areas: UpstreamArea[]): AreasByRow {
  const areasByRow: AreasByRow = new Map();
  for (const selectIds of ID_SELECTORS) {
    const matchedAreas = new Set([...areasByRow.values()].flat());
    const candidates = areas
      .filter((area) => !matchedAreas.has(area))
      .map((area) => ({ area, ids: selectIds(getAreaIds(area)) }));
    const unmatchedRows = rows.filter((row) => !areasByRow.has(row));

    for (const row of unmatchedRows) {
      const rowIds = selectIds(row);
      const matches = candidates
        .filter(({ ids }) => ids.some((id) => rowIds.includes(id)))
        .map(({ area }) => area);
      if (matches.length > 0) areasByRow.set(row, matches);
    }
  }
  return areasByRow;
}
