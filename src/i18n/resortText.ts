import type { DateRange, IsoDate } from '../domain/dates';
import type { PassCoverage } from '../domain/passes';
import type { MonthThird, Resort } from '../domain/resort';
import type { MeasuredResort } from '../domain/scoring/measureResort';
import type { Outlook } from '../domain/scoring/outlook';
import type { WeatherSummary, WeatherWarning } from '../domain/scoring/weather';
import { findShortcut } from '../domain/trip';
import type { Localization } from './localization';

/** Shown where a value is unknown or does not apply. */
export const NO_VALUE = '—';

/** Joins the parts that are present into one line of facts. */
export function joinFacts(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatScore(score: number | null): string {
  return score === null ? NO_VALUE : String(Math.round(score));
}

export function formatCountries(resort: Resort, { formatCountry }: Localization): string {
  return resort.countryCodes.map(formatCountry).join(' / ');
}

export function formatStateAndCountry(resort: Resort, localization: Localization): string {
  const countries = formatCountries(resort, localization);
  return resort.state === null
    ? countries
    : `${localization.formatState(resort.state)}, ${countries}`;
}

export function formatDistanceAway(
  { distanceKm }: MeasuredResort,
  { t, formatDistance }: Localization,
): string | null {
  return distanceKm === null
    ? null
    : t('row.distanceAway', { distance: formatDistance(distanceKm) });
}

export function formatMonthThird(
  { month, third }: MonthThird,
  { t, formatMonthName }: Localization,
): string {
  return t(`season.${third}`, { month: formatMonthName(month) });
}

/** The label of a resort that is out of season. */
export function formatReopening({ season }: Resort, localization: Localization): string {
  if (season === null) return localization.t('season.closedInSummer');
  return localization.t('season.usuallyOpens', {
    time: formatMonthThird(season.usualOpening, localization),
  });
}

function formatLastSnowfall(days: number | null, { t }: Localization): string {
  if (days === null) return t('row.noRecentSnow');
  if (days === 0) return t('row.snowedToday');
  return days === 1 ? t('row.snowedYesterday') : t('row.snowedDaysAgo', { days });
}

/** One line about the snow: the latest snowfall in Now, or the fresh snow on a trip. */
export function formatSnowSummary(outlook: Outlook | null, localization: Localization): string {
  const { t, formatSnow } = localization;
  if (outlook === null) return t('common.noData');
  const lastSnowfall = formatLastSnowfall(outlook.snow.daysSinceSnowfall, localization);
  if (outlook.freshSnow === null)
    return outlook.mode === 'trip' ? lastSnowfall : t('common.noData');
  const amount = outlook.freshSnow.totalCm >= 1 ? formatSnow(outlook.freshSnow.totalCm) : null;
  if (outlook.mode === 'trip')
    return amount ? t('row.freshSnow', { amount }) : t('row.noFreshSnow');
  return outlook.snow.daysSinceSnowfall === null || amount === null
    ? lastSnowfall
    : joinFacts([lastSnowfall, t('resort.snowIn72h', { amount })]);
}

/** Names the most severe hazard. */
export function formatWeatherSummary(
  weather: WeatherSummary | null | undefined,
  { t }: Localization,
): string {
  if (!weather) return t('common.noData');
  const [worst] = weather.hazards;
  if (!worst) return t(weather.isSunny ? 'weather.sunnyAndCalm' : 'weather.calm');
  if (worst.hazard === 'midMountainRain' || worst.hazard === 'firstLiftRain') {
    return t('weather.rainLowerDown');
  }
  return t(`weather.hazards.${worst.hazard}`, { count: worst.dayCount });
}

export function formatWarning(
  { kind, date }: WeatherWarning,
  { t, formatDay }: Localization,
): string {
  return t(`weather.shortWarning.${kind}`, { day: formatDay(date) });
}

export function formatPassBadge(
  { pass, status, dayLimit }: PassCoverage,
  { t }: Localization,
): string {
  return t(`passes.badge.${status}`, { pass: pass.shortName, days: dayLimit });
}

/** "Now", a shortcut such as "This weekend", or the dates. */
export function formatTripDates(
  trip: DateRange | null,
  today: IsoDate,
  { t, formatDateRange }: Localization,
): string {
  if (trip === null) return t('trip.now');
  const shortcut = findShortcut(trip, today);
  return shortcut ? t(`trip.${shortcut}`) : formatDateRange(trip);
}

export function formatNightCount(nightCount: number, { t }: Localization): string {
  return nightCount === 0 ? t('trip.dayTrip') : t('trip.nightCount', { count: nightCount });
}
