import type { ReactElement } from 'react';
import type { Resort } from '../../domain/resort';
import { useLocalization } from '../../i18n/localization';
import { formatMonthThird } from '../../i18n/resortText';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { StatRow } from '../../ui/StatRow';
import { TerrainBar, TerrainLegend } from '../../ui/TerrainBar';

export function MountainCard({ resort }: { resort: Resort }): ReactElement {
  const { baseElevM, summitElevM, pistes, season } = resort;
  const localization = useLocalization();
  const { t, formatElevation } = localization;

  return (
    <Card title={t('resort.mountain')}>
      <StatRow
        stats={[
          { label: t('resort.bottomStation'), value: formatElevation(baseElevM) },
          { label: t('resort.topStation'), value: formatElevation(summitElevM) },
          { label: t('resort.vertical'), value: formatElevation(summitElevM - baseElevM) },
        ]}
      />
      {pistes && <TerrainBar pistes={pistes} />}
      {pistes && <TerrainLegend pistes={pistes} />}
      <AppText variant="caption" tone="muted">
        {season
          ? t('season.usual', {
              opening: formatMonthThird(season.usualOpening, localization),
              closing: formatMonthThird(season.usualClosing, localization),
            })
          : t('season.unknown')}
      </AppText>
    </Card>
  );
}
