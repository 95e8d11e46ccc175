import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import type { PassCoverage } from '../domain/passes';
import type { Outlook } from '../domain/scoring/outlook';
import { listWarnings } from '../domain/scoring/weather';
import { useLocalization } from '../i18n/localization';
import { formatPassBadge, formatWarning } from '../i18n/resortText';
import { Badge } from './Badge';

export function PassBadges({ coverages }: { coverages: readonly PassCoverage[] }): ReactElement[] {
  const localization = useLocalization();
  return coverages.map((coverage) => (
    <Badge
      key={coverage.pass.id}
      label={formatPassBadge(coverage, localization)}
      tone={
        coverage.status === 'covered' || coverage.status === 'checkTerms' ? 'accent' : 'warning'
      }
    />
  ));
}

export function WarningBadges({ outlook }: { outlook: Outlook | null }): ReactElement[] {
  const localization = useLocalization();
  return listWarnings(outlook?.weather).map((warning) => (
    <Badge
      key={warning.kind}
      label={formatWarning(warning, localization)}
      tone="warning"
      icon={warning.kind === 'gusts' ? Wind : CloudRain}
    />
  ));
}
