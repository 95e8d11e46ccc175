import { REGION_IDS } from '../../../src/domain/regions';
import * as cell from './cells';
import { defineTable, POSITION_COLUMNS, PROVENANCE_COLUMNS } from './tableDefinition';

export const resorts = defineTable(
  {
    id: cell.slug,
    region: cell.oneOf(REGION_IDS),
    name: cell.text,
    chinese_name: cell.optional(cell.text),
    state: cell.optional(cell.text),
    is_main: cell.flag,
    has_summer_skiing: cell.flag,
    /** OpenSkiData merges this resort with a neighbour, so a refresh keeps its area and lifts. */
    is_split: cell.flag,
    ...PROVENANCE_COLUMNS,
  },
  ['id'],
  ['region', 'name'],
);

export const baseLifts = defineTable(
  {
    resort_id: cell.slug,
    /** The lowest rank is the first lift. */
    rank: cell.rank,
    lift_name: cell.optional(cell.text),
    village: cell.optional(cell.text),
    ...POSITION_COLUMNS,
    elev_m: cell.elevation,
    ...PROVENANCE_COLUMNS,
  },
  ['resort_id', 'rank'],
  ['resort_id', 'lat', 'lon'],
);

export const searchNames = defineTable(
  {
    resort_id: cell.slug,
    kind: cell.oneOf(['alias', 'village', 'town']),
    name: cell.text,
    ...PROVENANCE_COLUMNS,
  },
  ['resort_id', 'name'],
);

const third = cell.oneOf(['early', 'mid', 'late']);
const monthNumber = cell.bounded(cell.integer, 1, 12);

export const seasons = defineTable(
  {
    resort_id: cell.slug,
    opens: cell.optional(cell.fullDate),
    closes: cell.optional(cell.fullDate),
    usual_opening_third: third,
    usual_opening_month: monthNumber,
    usual_closing_third: third,
    usual_closing_month: monthNumber,
    ...PROVENANCE_COLUMNS,
  },
  ['resort_id'],
);

export const media = defineTable(
  {
    resort_id: cell.slug,
    rank: cell.rank,
    kind: cell.oneOf(['webcam', 'aerial']),
    title: cell.optional(cell.text),
    url: cell.link,
    ...PROVENANCE_COLUMNS,
  },
  ['resort_id', 'rank'],
  ['resort_id', 'url'],
);
