import deburr from 'lodash/deburr';

const HAN_CHARACTER = /[\u3400-\u9fff]/;
const WORD = /[a-z]+|\d+|[\u3400-\u9fff]+/g;

/**
 * Splits `text` into words without case, accents or punctuation. `ae`, `oe` and `ue` fold to one
 * vowel and doubled letters to one letter, so that Sölden, Soelden and Sollden are the same word.
 */
export function splitWords(text: string): string[] {
  const folded = deburr(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/([aou])e/g, '$1')
    .replace(/([a-z])\1/g, '$1');
  return folded.match(WORD) ?? [];
}

const SYNONYM_GROUPS = [
  'st ste saint sainte sankt san santa',
  'mt mount mont monte',
  'mtn mountain',
  'ft fort',
  '2 two deux',
  '3 three trois drei tre tres',
  '4 four quatre vier',
  '7 seven sept',
  'valleys vallees',
].map(splitWords);

const SYNONYMS_BY_WORD = new Map(
  SYNONYM_GROUPS.flatMap((group) => group.map((word) => [word, group] as const)),
);

const OPTIONAL_WORDS = new Set(
  splitWords('the le la les ski resort area skigebiet station mountain mtn mount mt glacier'),
);
const OPTIONAL_HAN_SUFFIX = /(国际)?(滑雪场|滑雪|雪场|度假区|度假村|市)$/;

function listSuffixes(word: string): string[] {
  return Array.from(word, (_, index) => word.slice(index));
}

/** The index terms for a name that consists of `words`. */
export function listIndexTerms(words: readonly string[]): string[] {
  // Chinese has no spaces between words, so a query may start at any character.
  const wordTerms = words.flatMap((word) =>
    HAN_CHARACTER.test(word) ? listSuffixes(word) : (SYNONYMS_BY_WORD.get(word) ?? word),
  );
  // These match a query that leaves out spaces or apostrophes, such as "val disere".
  const joinedTerms = words.slice(0, -1).map((_, index) => words.slice(index).join(''));
  return [...wordTerms, ...joinedTerms];
}

/** Removes the generic words that people add to a name, as in "Vail ski resort". */
export function removeOptionalWords(words: readonly string[]): string[] {
  return words
    .map((word) => word.replace(OPTIONAL_HAN_SUFFIX, ''))
    .filter((word) => word !== '' && !OPTIONAL_WORDS.has(word));
}
