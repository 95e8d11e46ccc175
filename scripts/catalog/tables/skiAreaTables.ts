import * as cell from './cells';
import { defineTable, POSITION_COLUMNS, PROVENANCE_COLUMNS } from './tableDefinition';

const UPSTREAM_ID_COLUMNS = {
  osm_ids: cell.listOf(cell.osmId),
  /** Not unique: Skimap.org often gives linked areas one id. */
  skimap_ids: cell.listOf(cell.text),
};

const pisteKm = cell.optional(cell.bounded(cell.decimal, 0, 999));
const liftCount = cell.bounded(cell.integer, 0, 999);

/** OpenSkiData's values, uncorrected. */
export const skiAreas = defineTable(
  {
    resort_id: cell.slug,
    map_name: cell.text,
    ...UPSTREAM_ID_COLUMNS,
    wikidata_id: cell.optional(cell.text),
    country_code: cell.countryCode,
    other_country_codes: cell.listOf(cell.countryCode),
    ...POSITION_COLUMNS,
    summit_lat: cell.latitude,
    summit_lon: cell.longitude,
    base_elev_m: cell.elevation,
    summit_elev_m: cell.elevation,
    lift_count: liftCount,
    piste_km: pisteKm,
    novice_km: pisteKm,
    easy_km: pisteKm,
    intermediate_km: pisteKm,
    advanced_km: pisteKm,
    /** Includes freeride routes. */
    expert_km: pisteKm,
    run_convention: cell.oneOf(['europe', 'north-america']),
    website: cell.optional(cell.link),
    ...PROVENANCE_COLUMNS,
  },
  ['resort_id'],
  ['osm_ids'],
  ['lat', 'lon'],
);

/** Each filled cell overrides the cell of the same name in `skiAreas`. */
export const skiAreaCorrections = defineTable(
  {
    resort_id: cell.slug,
    country_code: cell.optional(cell.countryCode),
    summit_lat: cell.optional(cell.latitude),
    summit_lon: cell.optional(cell.longitude),
    base_elev_m: cell.optional(cell.elevation),
    summit_elev_m: cell.optional(cell.elevation),
    lift_count: cell.optional(liftCount),
    website: cell.optional(cell.link),
    reason: cell.text,
    ...PROVENANCE_COLUMNS,
  },
  ['resort_id'],
);

/** OpenSkiData areas that are deliberately not resorts, so that a refresh does not call them new. */
export const excludedAreas = defineTable(
  {
    map_name: cell.text,
    ...UPSTREAM_ID_COLUMNS,
    reason: cell.oneOf(['sector', 'private', 'closed', 'indoor']),
    /** The resort that a sector belongs to. */
    resort_id: cell.optional(cell.slug),
    ...PROVENANCE_COLUMNS,
  },
  ['osm_ids'],
);

export const lifts = defineTable(
  {
    resort_id: cell.slug,
    osm_id: cell.osmId,
    name: cell.optional(cell.text),
    bottom_lat: cell.latitude,
    bottom_lon: cell.longitude,
    top_lat: cell.latitude,
    top_lon: cell.longitude,
    ...PROVENANCE_COLUMNS,
  },
  ['resort_id', 'osm_id'],
);
