import { sumSnowfallCm } from '../../domain/conditions';
import type { ScoredResort } from '../../domain/scoring/scoreFactors';
import { listWarnings } from '../../domain/scoring/weather';
import type { Localization } from '../../i18n/localization';
import {
  formatCountries,
  formatDistanceAway,
  formatPassBadge,
  formatReopening,
  formatScore,
  formatSnowSummary,
  formatStateAndCountry,
  formatWarning,
  joinFacts,
} from '../../i18n/resortText';

export type ResortRowText = {
  name: string;
  locationLine: string;
  snowLine: string;
  spokenDetails: string;
  spokenScores: string;
};

/** The text of a row that does not depend on the weights. */
export function getResortRowText(
  scored: ScoredResort,
  isPending: boolean,
  localization: Localization,
): ResortRowText {
  const { t, formatFactor, formatResortName, formatSnow } = localization;
  const { resort, outlook, scores } = scored;
  const locationParts = [
    // In the large countries outside the Alps, the country alone says little.
    resort.regionId === 'alps'
      ? formatCountries(resort, localization)
      : formatStateAndCountry(resort, localization),
    formatDistanceAway(scored, localization),
    !scored.isInSeason && formatReopening(resort, localization),
  ];
  const snowLine =
    outlook === null && isPending ? t('common.loading') : formatSnowSummary(outlook, localization);
  const spokenParts = [
    ...locationParts,
    ...scored.passCoverage.map((coverage) => formatPassBadge(coverage, localization)),
    snowLine,
    outlook && t('row.stripSpoken', { amount: formatSnow(sumSnowfallCm(outlook.forecastDays)) }),
    ...listWarnings(outlook?.weather).map((warning) => formatWarning(warning, localization)),
  ];

  return {
    name: formatResortName(resort),
    locationLine: joinFacts(locationParts),
    snowLine,
    spokenDetails: spokenParts.filter(Boolean).join(', '),
    spokenScores: scored.activeFactors
      .map((factor) => `${formatFactor(factor)} ${formatScore(scores[factor])}`)
      .join(', '),
  };
}
