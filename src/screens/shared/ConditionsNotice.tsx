import type { ReactElement } from 'react';
import { useLocalization } from '../../i18n/localization';
import { useActions, useAppState } from '../../state/hooks';
import { selectToday } from '../../state/selectors/preferences';
import { selectRefreshStatus } from '../../state/selectors/refresh';
import { Notice } from '../../ui/Notice';

/** Says why conditions are old or missing: no connection, a failed refresh or a quota pause. */
export function ConditionsNotice(): ReactElement {
  const { t, formatTimestamp } = useLocalization();
  const { refreshNow } = useActions();
  const { fetchedAtMs, failedCount, pendingCount, usesFallback } = useAppState(selectRefreshStatus);
  const isOnline = useAppState((state) => state.isOnline);
  const resumesAtMs = useAppState(({ resumesAtMs, nowMs }) =>
    resumesAtMs !== null && resumesAtMs > nowMs ? resumesAtMs : null,
  );
  const today = useAppState(selectToday);

  function getFailureMessage(): string {
    if (fetchedAtMs === null) {
      return t(isOnline ? 'conditions.failedWithoutCache' : 'conditions.offlineWithoutCache');
    }
    const time = formatTimestamp(fetchedAtMs, today);
    return t(usesFallback ? 'conditions.cachedFallback' : 'conditions.cached', { time });
  }

  return (
    <>
      {(!isOnline || failedCount > 0) && (
        <Notice
          tone="warning"
          message={getFailureMessage()}
          actions={[
            {
              label: t(pendingCount > 0 ? 'common.loading' : 'common.retry'),
              onPress: () => void refreshNow(),
            },
          ]}
        />
      )}
      {resumesAtMs !== null && pendingCount + failedCount > 0 && (
        <Notice message={t('conditions.paused', { time: formatTimestamp(resumesAtMs, today) })} />
      )}
    </>
  );
}
