import { describe, expect, it } from '@jest/globals';
import mapValues from 'lodash/mapValues';
import { LANGUAGES, type Language } from '../../src/domain/languages';
import { de } from '../../src/i18n/messages/de';
import { en, type Messages } from '../../src/i18n/messages/en';
import { es } from '../../src/i18n/messages/es';
import { fr } from '../../src/i18n/messages/fr';
import { it as italian } from '../../src/i18n/messages/it';
import { zh } from '../../src/i18n/messages/zh';

type MessageTree = { [key: string]: string | MessageTree };
type ParameterTree = { [key: string]: Set<string> | ParameterTree };

const MESSAGES: Record<Language, Messages> = { en, de, fr, it: italian, es, zh };
const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');
const PARAMETER_PATTERN = /\{\{.*?\}\}/g;

/** Replaces each message of `messages` with the set of its interpolation parameters. */
function extractParameters(messages: MessageTree): ParameterTree {
  return mapValues(messages, (value) =>
    typeof value === 'string' ? new Set(value.match(PARAMETER_PATTERN)) : extractParameters(value),
  );
}

describe.each(TRANSLATED_LANGUAGES)('the %s translation', (language) => {
  it('has the same parameters as English in every message', () => {
    expect(extractParameters(MESSAGES[language])).toEqual(extractParameters(en));
  });
});
