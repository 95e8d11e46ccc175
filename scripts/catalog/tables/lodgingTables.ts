import { LODGING_TYPES } from '../../../src/domain/surroundings';
import * as cell from './cells';
import { defineTable, POSITION_COLUMNS, PROVENANCE_COLUMNS } from './tableDefinition';

const stars = cell.optional(cell.bounded(cell.integer, 1, 5));

export const lodging = defineTable(
  {
    resort_id: cell.slug,
    name: cell.text,
    type: cell.oneOf(LODGING_TYPES),
    ...POSITION_COLUMNS,
    stars,
    website: cell.optional(cell.link),
    /** The record's id within `source`, such as `node/123`. */
    source_id: cell.optional(cell.text),
    ...PROVENANCE_COLUMNS,
  },
  ['resort_id', 'source', 'source_id'],
  ['resort_id', 'name', 'lat', 'lon'],
);

/** Resorts whose lodging comes from a complete survey, so that no rows means no lodging. */
export const lodgingSurveys = defineTable({ resort_id: cell.slug, ...PROVENANCE_COLUMNS }, [
  'resort_id',
]);

/** Circles that are near a resort in a straight line but lie across a ridge or a border. */
export const lodgingExclusions = defineTable(
  {
    resort_id: cell.slug,
    ...POSITION_COLUMNS,
    radius_m: cell.bounded(cell.integer, 1, 30_000),
    reason: cell.text,
    ...PROVENANCE_COLUMNS,
  },
  ['resort_id', 'lat', 'lon'],
);

/** Each row is the level of either a country or a single resort. */
export const lodgingPriceLevels = defineTable(
  {
    country_code: cell.optional(cell.countryCode),
    resort_id: cell.optional(cell.slug),
    area_name: cell.text,
    price: cell.price,
    currency: cell.currencyCode,
    /** Multiplies `price`, where the source is known to overstate it. */
    adjustment: cell.bounded(cell.decimal, 0.1, 1),
    ...PROVENANCE_COLUMNS,
  },
  ['country_code'],
  ['resort_id'],
);

/** Observed median prices, by town or by stars, that the model is measured against. Not packed. */
export const lodgingPriceSamples = defineTable(
  {
    area_name: cell.text,
    resort_id: cell.optional(cell.slug),
    stars,
    price: cell.price,
    sample_size: cell.integer,
    ...PROVENANCE_COLUMNS,
  },
  ['area_name', 'resort_id'],
  ['area_name', 'stars'],
);
