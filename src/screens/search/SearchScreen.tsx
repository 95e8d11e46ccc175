import type { ReactElement } from 'react';
import type { ResortEntry } from '../../domain/search/resortSearch';
import { useLocalization } from '../../i18n/localization';
import { formatStateAndCountry, joinFacts } from '../../i18n/resortText';
import { useResortSearch } from '../../state/useSearch';
import { ListCard } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListItem } from '../../ui/ListItem';
import type { ScreenProps } from '../navigation/routes';
import { NameSearchForm } from '../shared/NameSearchForm';
import { Screen, ScreenScrollView } from '../shared/Screen';

const MAX_RESULT_COUNT = 15;

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactElement {
  const localization = useLocalization();
  const { t, formatResortName } = localization;
  const search = useResortSearch();

  function openResort({ item }: ResortEntry): void {
    navigation.navigate('Resort', { resortId: item.id });
  }

  /** Says which name matched, unless the row's title already shows it. */
  function describeMatch({ item, name, kind }: ResortEntry): string {
    const match =
      !formatResortName(item).includes(name) &&
      t(`search.match.${kind === 'name' ? 'alias' : kind}`, { name });
    return joinFacts([match, formatStateAndCountry(item, localization)]);
  }

  function renderResults(entries: readonly ResortEntry[], query: string): ReactElement {
    if (query === '') return <EmptyState message={t('search.hint')} />;
    if (entries.length === 0) return <EmptyState message={t('search.noResults', { query })} />;
    return (
      <ListCard>
        {entries.map((entry, index) => (
          <ListItem
            key={index}
            testID="search-result"
            title={formatResortName(entry.item)}
            subtitle={describeMatch(entry)}
            onPress={() => openResort(entry)}
          />
        ))}
      </ListCard>
    );
  }

  return (
    <Screen title={t('search.title')}>
      <ScreenScrollView>
        <NameSearchForm
          label={t('search.label')}
          search={search}
          maxCount={MAX_RESULT_COUNT}
          onSubmit={openResort}
          renderResults={renderResults}
        />
      </ScreenScrollView>
    </Screen>
  );
}
