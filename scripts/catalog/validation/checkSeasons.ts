import { countDaysBetween } from '../../../src/domain/dates';
import { type Hemisphere, HEMISPHERE_BY_REGION } from '../../../src/domain/regions';
import { buildSeason } from '../model/season';
import type { ResortRows } from '../tables/joinResorts';
import { createProblem, type Problem } from '../tables/problems';
import type { Tables } from '../tables/schema';

const MIDWINTER: Record<Hemisphere, string> = { N: '02-01', S: '08-01' };
const MAX_SEASON_DAYS = 365;

export function* checkSeason({ resort, season }: ResortRows): Iterable<Problem> {
  if (!season) return;

  if (season.opens && season.closes) {
    const dayCount = countDaysBetween(season.opens, season.closes);
    if (dayCount < 0 || dayCount > MAX_SEASON_DAYS) {
      yield createProblem(
        season,
        `closes ${season.closes} is not within a year after opens ${season.opens}`,
      );
      return;
    }
  }

  const { opens, closes } = buildSeason(season);
  const midwinter = MIDWINTER[HEMISPHERE_BY_REGION[resort.region]];
  const includesMidwinter =
    opens <= closes
      ? opens <= midwinter && midwinter <= closes
      : opens <= midwinter || midwinter <= closes;
  if (!includesMidwinter && !resort.has_summer_skiing) {
    yield createProblem(
      season,
      `the season ${opens} to ${closes} excludes midwinter (${midwinter})`,
    );
  }
}

export function* checkPassDates({ passes, passResorts }: Tables): Iterable<Problem> {
  for (const pass of passes) {
    if (pass.valid_from && pass.valid_to && pass.valid_to < pass.valid_from) {
      yield createProblem(
        pass,
        `valid_to ${pass.valid_to} is before valid_from ${pass.valid_from}`,
      );
    }
  }
  // Catches blackout dates that were left behind when a roster was rolled to a new season.
  for (const row of passResorts) {
    const isNorthernSeason = row.season.includes('-');
    const seasonStart = `${row.season.slice(0, 4)}-${isNorthernSeason ? '07' : '01'}-01`;
    const ranges = Array.isArray(row.blackouts) ? row.blackouts : [];
    const expired = ranges.find(({ to }) => to < seasonStart);
    if (expired) {
      yield createProblem(
        row,
        `blackout ${expired.from}/${expired.to} is before season ${row.season}`,
      );
    }
  }
}
