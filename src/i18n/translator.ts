import { createInstance, type TFunction } from 'i18next';
import type { Language } from '../domain/languages';
import { en, type Messages } from './messages/en';

const MESSAGE_LOADERS: Record<Language, () => Promise<Messages>> = {
  en: () => Promise.resolve(en),
  de: async () => (await import('./messages/de')).de,
  fr: async () => (await import('./messages/fr')).fr,
  it: async () => (await import('./messages/it')).it,
  es: async () => (await import('./messages/es')).es,
  zh: async () => (await import('./messages/zh')).zh,
};

export type Translator = { language: Language; t: TFunction };

function createTranslator(language: Language, messages: Messages): Translator {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: messages } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
  return { language, t: instance.getFixedT(language) };
}

export const englishTranslator = createTranslator('en', en);

/** On the web, rejects if the messages of `language` cannot be downloaded. */
export async function loadTranslator(language: Language): Promise<Translator> {
  return createTranslator(language, await MESSAGE_LOADERS[language]());
}
