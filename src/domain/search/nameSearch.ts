import uniqBy from 'lodash/uniqBy';
import MiniSearch, { type SearchOptions } from 'minisearch';
import { listIndexTerms, removeOptionalWords, splitWords } from './terms';

export const MAX_QUERY_LENGTH = 100;

/** How much more a whole name, or the start of one, counts than a match elsewhere in a name. */
const WHOLE_NAME_BOOST = 8;
const NAME_START_BOOST = 2;
/** A lenient reading of shorter text would match almost anything. */
const MIN_LENIENT_LENGTH = 4;

export type NameEntry<Item> = {
  item: Item;
  name: string;
  /** Extra words that a query may add to `name`, such as the state. */
  context?: string | null;
  /** Among equally good matches, a higher priority ranks first. */
  priority: number;
};

export type SearchResult<Entry> = { kind: 'found'; entries: Entry[] } | { kind: 'queryTooLong' };

/** Returns the best entry of each matching item, best first. */
export type NameSearch<Entry> = (query: string, maxCount: number) => SearchResult<Entry>;

type Attempt = { words: string[]; fuzzy: SearchOptions['fuzzy'] };

/** Readings of a query from strict to lenient, so that near misses never dilute real matches. */
function listAttempts(words: string[]): Attempt[] {
  const essentialWords = removeOptionalWords(words);
  // People append a country or state, as in "Zermatt Switzerland" or "Cardrona New Zealand".
  const shortenedQueries = [essentialWords.slice(0, -1), essentialWords.slice(0, -2)].filter(
    (shortened) => shortened.join('').length >= MIN_LENIENT_LENGTH,
  );
  return [
    { words, fuzzy: false },
    { words: essentialWords, fuzzy: false },
    { words: essentialWords, fuzzy: (word) => (word.length >= MIN_LENIENT_LENGTH ? 1 : false) },
    // Two swapped letters are an edit distance of 2.
    { words: essentialWords, fuzzy: (word) => (word.length >= MIN_LENIENT_LENGTH ? 2 : false) },
    ...shortenedQueries.map((shortened) => ({ words: shortened, fuzzy: false })),
  ];
}

function isAnagram(first: string, second: string): boolean {
  const sortLetters = (text: string): string => Array.from(text).sort().join('');
  return first.length === second.length && sortLetters(first) === sortLetters(second);
}

function getBoost(nameKey: string, queryKey: string): number {
  // The anagram test also accepts a whole name with swapped letters.
  if (isAnagram(nameKey, queryKey)) return WHOLE_NAME_BOOST;
  return nameKey.startsWith(queryKey) ? NAME_START_BOOST : 1;
}

export async function createNameSearch<Entry extends NameEntry<unknown>>(
  entries: readonly Entry[],
): Promise<NameSearch<Entry>> {
  const index = new MiniSearch<{ id: number; name: string; context?: string | null }>({
    fields: ['name', 'context'],
    tokenize: (text) => listIndexTerms(splitWords(text)),
    searchOptions: { tokenize: (text) => text.split(' '), prefix: true },
  });
  const documents = entries.map(({ name, context }, id) => ({ id, name, context }));
  await index.addAllAsync(documents, { chunkSize: 500 });
  const candidates = entries.map((entry) => ({ entry, key: splitWords(entry.name).join('') }));

  function findEntries({ words, fuzzy }: Attempt): Entry[] {
    const queryKey = words.join('');
    const allWords = { combineWith: 'AND' as const, queries: words };
    return index
      .search({ combineWith: 'OR', queries: [allWords, queryKey] }, { fuzzy })
      .flatMap((hit) => candidates[Number(hit.id)] ?? [])
      .map(({ entry, key }) => ({ entry, score: entry.priority * getBoost(key, queryKey) }))
      .sort((first, second) => second.score - first.score)
      .map(({ entry }) => entry);
  }

  return (query, maxCount) => {
    if (query.length > MAX_QUERY_LENGTH) return { kind: 'queryTooLong' };
    for (const attempt of listAttempts(splitWords(query))) {
      const found = uniqBy(findEntries(attempt), (entry) => entry.item);
      if (found.length > 0) return { kind: 'found', entries: found.slice(0, maxCount) };
    }
    return { kind: 'found', entries: [] };
  };
}
