import type { ScoredResort } from '../../domain/scoring/scoreFactors';
import type { Factor } from '../../domain/weights';
import type { Localization } from '../../i18n/localization';
import { formatWeatherSummary, joinFacts } from '../../i18n/resortText';

function formatSnowValue({ outlook }: ScoredResort, { t, formatSnow }: Localization): string {
  if (!outlook?.freshSnow) return t('common.noData');
  const amount = formatSnow(outlook.freshSnow.totalCm);
  return t(outlook.mode === 'now' ? 'resort.snowIn72h' : 'resort.freshSnow', { amount });
}

function formatPriceValue(
  { resort, dailyTicket }: ScoredResort,
  { t, formatMoney }: Localization,
): string {
  if (dailyTicket.amount === 0) return t('resort.onYourPass');
  return joinFacts([
    t('resort.perDay', { price: formatMoney(dailyTicket) }),
    resort.ticket.observedMonth === null && t('resort.typical'),
  ]);
}

function formatLodgingValue({ resort }: ScoredResort, { t, formatEstimate }: Localization): string {
  if (resort.lodging === null) return t('resort.noLodging');
  return t('resort.perNight', { price: formatEstimate(resort.lodging.nightly) });
}

/** The raw value behind a factor's score, or the reason that the factor does not count. */
export function formatFactorValue(
  scored: ScoredResort,
  factor: Factor,
  localization: Localization,
): string {
  const { t, formatDistance } = localization;
  const isActive = scored.activeFactors.includes(factor);
  switch (factor) {
    case 'snow':
      return isActive ? formatSnowValue(scored, localization) : t('resort.beyondForecast');
    case 'weather':
      return isActive
        ? formatWeatherSummary(scored.outlook?.weather, localization)
        : t('resort.beyondForecast');
    case 'price':
      return formatPriceValue(scored, localization);
    case 'lodging':
      return isActive ? formatLodgingValue(scored, localization) : t('trip.dayTrip');
    case 'distance':
      return scored.distanceKm === null ? t('resort.noOrigin') : formatDistance(scored.distanceKm);
  }
}
