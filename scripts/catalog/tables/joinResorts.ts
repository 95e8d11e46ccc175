import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type { Row, Tables } from './schema';

/** One resort's rows from every table. */
export type ResortRows = {
  resort: Row<'resorts'>;
  /** With `correction` applied. */
  area: Row<'skiAreas'>;
  correction: Row<'skiAreaCorrections'> | undefined;
  /** In rank order. */
  baseLifts: [Row<'baseLifts'>, ...Row<'baseLifts'>[]];
  lifts: Row<'lifts'>[];
  searchNames: Row<'searchNames'>[];
  media: Row<'media'>[];
  season: Row<'seasons'> | undefined;
  ticket: Row<'tickets'> | undefined;
  passResorts: Row<'passResorts'>[];
  lodging: Row<'lodging'>[];
  lodgingExclusions: Row<'lodgingExclusions'>[];
  lodgingSurvey: Row<'lodgingSurveys'> | undefined;
  /** The resort's own level, or else its country's. */
  lodgingPriceLevel: Row<'lodgingPriceLevels'> | undefined;
};

function indexByResort<ChildRow extends { resort_id: string | null }>(
  rows: ChildRow[],
): (resortId: string) => ChildRow[] {
  const groups = new Map(Object.entries(groupBy(rows, (row) => row.resort_id ?? '')));
  return (resortId) => groups.get(resortId) ?? [];
}

function applyCorrection(
  area: Row<'skiAreas'>,
  correction: Row<'skiAreaCorrections'>,
): Row<'skiAreas'> {
  const countryCode = correction.country_code ?? area.country_code;
  return {
    ...area,
    country_code: countryCode,
    other_country_codes: area.other_country_codes.filter((code) => code !== countryCode),
    summit_lat: correction.summit_lat ?? area.summit_lat,
    summit_lon: correction.summit_lon ?? area.summit_lon,
    base_elev_m: correction.base_elev_m ?? area.base_elev_m,
    summit_elev_m: correction.summit_elev_m ?? area.summit_elev_m,
    lift_count: correction.lift_count ?? area.lift_count,
    website: correction.website ?? area.website,
  };
}

/** Requires `tables` to have passed `checkReferences`. */
export function joinResorts(tables: Tables): ResortRows[] {
  const getAreas = indexByResort(tables.skiAreas);
  const getCorrections = indexByResort(tables.skiAreaCorrections);
  const getBaseLifts = indexByResort(sortBy(tables.baseLifts, 'rank'));
  const getLifts = indexByResort(tables.lifts);
  const getSearchNames = indexByResort(tables.searchNames);
  const getMedia = indexByResort(tables.media);
  const getSeasons = indexByResort(tables.seasons);
  const getTickets = indexByResort(tables.tickets);
  const getPassResorts = indexByResort(tables.passResorts);
  const getLodging = indexByResort(tables.lodging);
  const getExclusions = indexByResort(tables.lodgingExclusions);
  const getSurveys = indexByResort(tables.lodgingSurveys);
  const getPriceLevels = indexByResort(tables.lodgingPriceLevels);
  const priceLevelByCountry = new Map(
    tables.lodgingPriceLevels.map((row) => [row.country_code, row]),
  );

  return tables.resorts.map((resort) => {
    const { id } = resort;
    const [upstreamArea] = getAreas(id);
    const [firstLift, ...otherBaseLifts] = getBaseLifts(id);
    if (!upstreamArea || !firstLift) throw new Error(`Resort "${id}" has no ski area or base lift`);
    const [correction] = getCorrections(id);
    const area = correction ? applyCorrection(upstreamArea, correction) : upstreamArea;
    return {
      resort,
      area,
      correction,
      baseLifts: [firstLift, ...otherBaseLifts],
      lifts: getLifts(id),
      searchNames: getSearchNames(id),
      media: getMedia(id),
      season: getSeasons(id)[0],
      ticket: getTickets(id)[0],
      passResorts: getPassResorts(id),
      lodging: getLodging(id),
      lodgingExclusions: getExclusions(id),
      lodgingSurvey: getSurveys(id)[0],
      lodgingPriceLevel: getPriceLevels(id)[0] ?? priceLevelByCountry.get(area.country_code),
    };
  });
}
