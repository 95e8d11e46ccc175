import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TownEntry } from '../../domain/search/townSearch';
import { useLocalization } from '../../i18n/localization';
import { joinFacts } from '../../i18n/resortText';
import { useActions } from '../../state/hooks';
import { useTownSearch } from '../../state/useSearch';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ListItem } from '../../ui/ListItem';
import { space } from '../../ui/theme';
import { NameSearchForm } from '../shared/NameSearchForm';

const MAX_RESULT_COUNT = 5;

export function TownSearch({ onClose }: { onClose: () => void }): ReactElement {
  const { t, formatCountry } = useLocalization();
  const { setStartTown } = useActions();
  const search = useTownSearch();

  function chooseTown({ name, item }: TownEntry): void {
    setStartTown({ name, ...item.position });
    onClose();
  }

  function renderResults(entries: readonly TownEntry[], query: string): ReactNode {
    if (query !== '' && entries.length === 0)
      return <AppText tone="muted">{t('trip.noTown')}</AppText>;
    return entries.map((entry, index) => (
      <ListItem
        key={index}
        title={entry.name}
        subtitle={joinFacts([entry.item.state, formatCountry(entry.item.countryCode)])}
        onPress={() => chooseTown(entry)}
      />
    ));
  }

  return (
    <>
      <View style={styles.form}>
        <NameSearchForm
          label={t('trip.townLabel')}
          search={search}
          maxCount={MAX_RESULT_COUNT}
          onSubmit={chooseTown}
          renderResults={renderResults}
        />
      </View>
      <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
    </>
  );
}

// The minimum height keeps the field from moving as results come and go.
const styles = StyleSheet.create({ form: { minHeight: 364, gap: space.xs } });
