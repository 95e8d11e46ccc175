export const LANGUAGES = ['en', 'de', 'fr', 'it', 'es', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

/** With `auto`, the first supported language of `deviceLanguageTags`, or English. */
export function resolveLanguage(
  setting: Language | 'auto',
  deviceLanguageTags: readonly string[],
): Language {
  if (setting !== 'auto') return setting;
  const supported = deviceLanguageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => language === tag.split('-')[0]),
  );
  return supported[0] ?? 'en';
}
