import type { ReactElement } from 'react';
import { DEFAULT_FILTERS, listBlockingFilters } from '../../domain/filters';
import { useLocalization } from '../../i18n/localization';
import { useActions } from '../../state/hooks';
import { useActiveFilters, useListedResorts } from '../../state/useRanking';
import { EmptyState } from '../../ui/EmptyState';

/** Names the filters that hide every resort, and clears just those in one tap. */
export function NoMatches(): ReactElement {
  const { t } = useLocalization();
  const { updateFilters } = useActions();
  const names = listBlockingFilters(useListedResorts(), useActiveFilters());

  function clearFilters(): void {
    updateFilters(Object.fromEntries(names.map((name) => [name, DEFAULT_FILTERS[name]])));
  }

  return (
    <EmptyState
      message={names.map((name) => t(`empty.${name}`)).join('\n')}
      action={{ label: t('empty.clear', { count: names.length }), onPress: clearFilters }}
    />
  );
}
