import type { ReactElement } from 'react';
import { useLocalization } from '../../i18n/localization';
import { useAppState } from '../../state/hooks';
import { Notice } from '../../ui/Notice';

export function LocationStatus(): ReactElement | null {
  const { t } = useLocalization();
  const status = useAppState((state) => state.locationStatus);
  if (status === 'idle') return null;
  return (
    <Notice
      tone={status === 'reading' ? 'info' : 'warning'}
      message={t(`settings.locationStatus.${status}`)}
    />
  );
}
