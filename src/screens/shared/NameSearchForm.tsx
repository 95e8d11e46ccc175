import { useState, type ReactElement, type ReactNode } from 'react';
import { MAX_QUERY_LENGTH, type NameSearch } from '../../domain/search/nameSearch';
import { useLocalization } from '../../i18n/localization';
import type { AsyncValue } from '../../state/useAsyncValue';
import { TextField } from '../../ui/TextField';
import { AsyncContent } from './AsyncContent';

type NameSearchFormProps<Entry> = {
  label: string;
  search: AsyncValue<NameSearch<Entry>>;
  maxCount: number;
  /** Called with the first result when the user submits the field. */
  onSubmit: (entry: Entry) => void;
  /** `query` is trimmed, and empty before the user has typed. */
  renderResults: (entries: readonly Entry[], query: string) => ReactNode;
};

/** A text field with results as the user types. */
export function NameSearchForm<Entry>(props: NameSearchFormProps<Entry>): ReactElement {
  const { label, search, maxCount, onSubmit, renderResults } = props;
  const { t } = useLocalization();
  const [input, setInput] = useState('');
  const query = input.trim();
  const result = search.kind === 'loaded' ? search.value(query, maxCount) : null;
  const entries = result?.kind === 'found' ? result.entries : [];
  const isTooLong = result?.kind === 'queryTooLong';

  function handleSubmit(): void {
    if (entries[0] !== undefined) onSubmit(entries[0]);
  }

  return (
    <>
      <TextField
        label={label}
        value={input}
        error={isTooLong ? t('search.tooLong', { max: MAX_QUERY_LENGTH }) : null}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        autoComplete="off"
        clearButtonMode="while-editing"
        returnKeyType="search"
        onChangeText={setInput}
        onSubmitEditing={handleSubmit}
      />
      <AsyncContent result={search}>
        {() => !isTooLong && renderResults(entries, query)}
      </AsyncContent>
    </>
  );
}
