import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import type { Lifecycle, LocaleSource, Ports } from '../../ports';
import { buildSettings } from '../buildSettings';
import { createOpenMeteoSource } from '../openMeteo/createOpenMeteoSource';
import { systemClock } from '../systemClock';
import { createConnectivity } from './connectivity';

type SharedPorts = Pick<
  Ports,
  'forecast' | 'connectivity' | 'lifecycle' | 'clock' | 'locale' | 'bookingAffiliateId'
>;

const lifecycle: Lifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') listener();
    });
    return () => subscription.remove();
  },
};

const locale: LocaleSource = {
  getDeviceLocale() {
    const locales = getLocales();
    return {
      languageTags: locales.map(({ languageTag }) => languageTag),
      regionCode: locales.find(({ regionCode }) => regionCode)?.regionCode ?? null,
    };
  },
};

/** The ports that are the same on phones and in browsers. */
export function createSharedPorts(): SharedPorts {
  return {
    forecast: createOpenMeteoSource({
      url: buildSettings.openMeteoUrl,
      apiKey: buildSettings.openMeteoKey,
      clock: systemClock,
      fetch: (url, options) => fetch(url, { ...options, credentials: 'omit' }),
    }),
    connectivity: createConnectivity(),
    lifecycle,
    clock: systemClock,
    locale,
    bookingAffiliateId: buildSettings.bookingAffiliateId,
  };
}
