import type { ReactElement } from 'react';
import { useLocalization } from '../../i18n/localization';
import { usePorts } from '../../state/hooks';
import { Badge } from '../../ui/Badge';
import { FootnoteLink } from './FootnoteLink';

/** Open-Meteo's licence requires this link wherever its data is shown. */
export function WeatherCredit(): ReactElement {
  const { t } = useLocalization();
  const { forecast } = usePorts();
  if (forecast.isSample) return <Badge tone="warning" label={t('conditions.sample')} />;
  return <FootnoteLink label={t('conditions.credit')} url="https://open-meteo.com/" />;
}
