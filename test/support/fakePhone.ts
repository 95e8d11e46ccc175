import { mock } from 'jest-mock-extended';
import { EventEmitter } from 'node:events';
import type { WeatherModel } from '../../dev/weather/weatherModel';
import { createOpenMeteoSource } from '../../src/adapters/openMeteo/createOpenMeteoSource';
import { createSqliteStorage } from '../../src/adapters/phone/sqliteStorage';
import { bundledCatalog } from '../../src/catalog/bundledCatalog';
import type {
  DeviceLocale,
  Haptics,
  Links,
  LocationSource,
  PlatformComponents,
  Ports,
} from '../../src/ports';
import { createFakeClock } from './fakeClock';
import { createOpenMeteoStandIn } from './openMeteoStandIn';
import { createSqliteFile } from './sqliteFile';

/** A Friday in the northern season. */
export const INSTALL_TIME_MS = Date.parse('2027-01-08T09:00:00Z');

const DEFAULT_LOCALE: DeviceLocale = { languageTags: ['en-IE'], regionCode: 'IE' };

type FakePhoneOptions = {
  /** The default resolves to English, metric units and euros. */
  locale?: DeviceLocale;
  weatherModel?: WeatherModel;
  /** Replaces these ports at every launch. */
  ports?: Partial<Ports>;
};

export type FakePhone = ReturnType<typeof createFakePhone>;

/** Everything that outlives the app's process: the database file, the clock, the OS and the network. */
export function createFakePhone({
  locale = DEFAULT_LOCALE,
  weatherModel,
  ports,
}: FakePhoneOptions = {}) {
  const clock = createFakeClock(INSTALL_TIME_MS);
  let clockSkewMs = 0;
  const serverClock = { getNowMs: () => clock.getNowMs() - clockSkewMs };
  const openMeteo = createOpenMeteoStandIn({ clock: serverClock, model: weatherModel });
  const databaseFile = createSqliteFile();
  const events = new EventEmitter();
  let isOnline = true;

  function subscribeToEvent<Value>(eventName: string, listener: (value: Value) => void) {
    events.on(eventName, listener);
    return () => void events.off(eventName, listener);
  }

  const haptics = mock<Haptics>();
  const location = mock<LocationSource>();
  location.readPosition.mockResolvedValue({ kind: 'denied' });
  const links = mock<Required<Links>>({
    appUrlPrefix: 'wheretoski:/',
    directionsProvider: 'google',
  });
  links.getInitialUrl.mockResolvedValue(null);
  links.subscribeToUrls.mockImplementation((listener) => subscribeToEvent('url', listener));
  links.openInExternalBrowser.mockResolvedValue('opened');
  links.openInAppBrowser.mockResolvedValue('opened');
  links.checkReachable.mockResolvedValue(true);

  return {
    clock,
    openMeteo,
    databaseFile,
    haptics,
    location,
    links,

    /** Sets the phone's clock ahead of the server's by `skewMs`. `clock` itself moves both. */
    setClockSkew(skewMs: number) {
      clock.setNowMs(serverClock.getNowMs() + skewMs);
      clockSkewMs = skewMs;
    },
    setOnline(newIsOnline: boolean) {
      isOnline = newIsOnline;
      events.emit('connectivity', isOnline);
    },
    emitForeground: () => void events.emit('foreground'),
    emitUrl: (url: string) => void events.emit('url', url),

    /** The ports of one process, with a new Open-Meteo client and a new database connection. */
    createPorts: (components = mock<PlatformComponents>() as PlatformComponents): Ports => ({
      catalog: bundledCatalog,
      forecast: createOpenMeteoSource({
        url: 'https://open-meteo.invalid/v1/forecast',
        apiKey: null,
        clock,
        fetch: openMeteo.fetch,
      }),
      storage: createSqliteStorage(databaseFile.openConnection()),
      connectivity: {
        checkOnline: async () => isOnline,
        subscribe: (listener) => subscribeToEvent('connectivity', listener),
      },
      lifecycle: { subscribeToForeground: (listener) => subscribeToEvent('foreground', listener) },
      locale: { getDeviceLocale: () => locale },
      bookingAffiliateId: null,
      clock,
      location,
      links,
      haptics,
      components,
      ...ports,
    }),
  };
}
