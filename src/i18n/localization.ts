import type { TFunction } from 'i18next';
import memoize from 'lodash/memoize';
import { createContext, useContext } from 'react';
import type { Language } from '../domain/languages';
import type { ExchangeRates } from '../domain/money';
import type { Resort } from '../domain/resort';
import type { Units } from '../domain/units';
import type { Factor } from '../domain/weights';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { createMoneyFormatter, type MoneyFormatter } from './moneyFormatter';
import { STATE_NAMES } from './stateNames';
import { createUnitFormatter, type UnitFormatter } from './unitFormatter';

/** Everything that turns a value into text for the user. */
export type Localization = UnitFormatter &
  DateFormatter &
  MoneyFormatter & {
    t: TFunction;
    formatCountry: (countryCode: string) => string;
    formatFactor: (factor: Factor) => string;
    formatState: (state: string) => string;
    formatResortName: (resort: Resort) => string;
  };

type LocalizationOptions = {
  t: TFunction;
  language: Language;
  regionCode: string | null;
  units: Units;
  currency: string;
  rates: ExchangeRates;
};

export function createLocalization(options: LocalizationOptions): Localization {
  const { t, language, regionCode, units, currency, rates } = options;
  // Without the script, a device in Taiwan or Hong Kong would mix in Traditional characters.
  const languageTag = language === 'zh' ? 'zh-Hans' : language;
  const locale = regionCode === null ? languageTag : `${languageTag}-${regionCode}`;
  const countryNames = new Intl.DisplayNames(language, { type: 'region' });

  return {
    ...createUnitFormatter(locale, units),
    ...createDateFormatter(locale),
    ...createMoneyFormatter(locale, currency, rates),
    t,
    formatCountry: memoize((countryCode: string) => countryNames.of(countryCode) ?? countryCode),
    formatFactor: memoize((factor: Factor) => t(`factors.${factor}`)),
    formatState: (state) => STATE_NAMES[state]?.[language] ?? state,
    formatResortName: (resort) =>
      language === 'zh' ? (resort.chineseName ?? resort.name) : resort.name,
  };
}

export const LocalizationContext = createContext<Localization | null>(null);

export function useLocalization(): Localization {
  const localization = useContext(LocalizationContext);
  if (localization === null) throw new Error('LocalizationContext has no provider');
  return localization;
}
