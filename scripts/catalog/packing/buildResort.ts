import sortBy from 'lodash/sortBy';
import type { PassAccess, Pistes, Resort } from '../../../src/domain/resort';
import { buildSeason } from '../model/season';
import { roundCoordinates } from '../model/roundCoordinates';
import type { ResortRows } from '../tables/joinResorts';
import type { Row } from '../tables/schema';

/** The center and the summit only feed whole kilometres and a weather grid. */
const COARSE_DECIMAL_COUNT = 3;

function buildPistes(area: Row<'skiAreas'>): Pistes | null {
  if (!area.piste_km) return null;
  return {
    totalKm: area.piste_km,
    km: {
      novice: area.novice_km ?? 0,
      easy: area.easy_km ?? 0,
      intermediate: area.intermediate_km ?? 0,
      advanced: area.advanced_km ?? 0,
      expert: area.expert_km ?? 0,
    },
    convention: area.run_convention,
  };
}

function buildPassAccess(row: Row<'passResorts'>): PassAccess {
  return {
    passId: row.pass_id,
    days: row.days,
    blackouts: row.blackouts === 'none' ? [] : row.blackouts,
    conditions: row.conditions,
    season: row.season,
  };
}

export function buildResort(rows: ResortRows, prices: Pick<Resort, 'ticket' | 'lodging'>): Resort {
  const { resort, area, season } = rows;
  const [firstLift, ...otherBaseLifts] = rows.baseLifts;
  return {
    id: resort.id,
    name: resort.name,
    chineseName: resort.chinese_name ?? undefined,
    regionId: resort.region,
    countryCodes: [area.country_code, ...area.other_country_codes],
    state: resort.state,
    isMain: resort.is_main,
    center: roundCoordinates(area, COARSE_DECIMAL_COUNT),
    summit: roundCoordinates({ lat: area.summit_lat, lon: area.summit_lon }, COARSE_DECIMAL_COUNT),
    baseLifts: [
      roundCoordinates(firstLift),
      ...otherBaseLifts.map((lift) => roundCoordinates(lift)),
    ],
    baseElevM: area.base_elev_m,
    firstLiftElevM: firstLift.elev_m,
    summitElevM: area.summit_elev_m,
    liftCount: area.lift_count,
    pistes: buildPistes(area),
    ticket: prices.ticket,
    lodging: prices.lodging,
    season: season ? buildSeason(season) : null,
    hasSummerSkiing: resort.has_summer_skiing || undefined,
    passAccess: sortBy(rows.passResorts, 'pass_id').map(buildPassAccess),
    website: area.website,
  };
}
