import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { createLocalization, LocalizationContext } from '../i18n/localization';
import { englishTranslator, loadTranslator, type Translator } from '../i18n/translator';
import { useAppState, usePorts } from '../state/hooks';
import { selectCurrency, selectLanguage, selectUnits } from '../state/selectors/preferences';

/** While a language loads, or if it fails to, the previous one stays in use. */
function useTranslator(): Translator | null {
  const language = useAppState(selectLanguage);
  const [translator, setTranslator] = useState(language === 'en' ? englishTranslator : null);
  const isLoaded = translator?.language === language;

  useEffect(() => {
    if (isLoaded) return undefined;
    let isCurrent = true;
    loadTranslator(language).then(
      (loaded) => {
        if (isCurrent) setTranslator(loaded);
      },
      () => setTranslator((previous) => previous ?? englishTranslator),
    );
    return () => {
      isCurrent = false;
    };
  }, [language, isLoaded]);

  return translator;
}

export function LocalizationProvider({ children }: PropsWithChildren): ReactElement | null {
  const { locale } = usePorts();
  const translator = useTranslator();
  const regionCode = useAppState((state) => state.deviceLocale.regionCode);
  const units = useAppState(selectUnits);
  const currency = useAppState(selectCurrency);
  const rates = useAppState((state) => state.rates);

  const localization = useMemo(
    () => translator && createLocalization({ ...translator, regionCode, units, currency, rates }),
    [translator, regionCode, units, currency, rates],
  );

  useEffect(() => {
    if (translator) locale.setDocumentLanguage?.(translator.language);
  }, [locale, translator]);

  return localization && <LocalizationContext value={localization}>{children}</LocalizationContext>;
}
