import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import memoize from 'lodash/memoize';
import { createStormModel } from '../../../dev/weather/stormModel';
import { startStaticServer, type StaticServer } from '../../../scripts/web/startStaticServer';
import { createOpenMeteoStandIn, type OpenMeteoStandIn } from '../../support/openMeteoStandIn';
import { Clock } from './Clock';
import { Network } from './Network';
import { CompareScreen } from './screens/CompareScreen';
import { LodgingScreen } from './screens/LodgingScreen';
import { RankingScreen } from './screens/RankingScreen';
import { ResortScreen } from './screens/ResortScreen';
import { SearchScreen } from './screens/SearchScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { TripSheet } from './screens/TripSheet';
import { Screen, Sheet } from './screens/View';
import { WeightsSheet } from './screens/WeightsSheet';

export { expect };

// Memoized for the whole worker, because generating a region's storms is slow.
const stormModel = memoize(createStormModel(), (site) => JSON.stringify(site));

type WorkerFixtures = { siteDirectory: string; siteServer: StaticServer };

type TestFixtures = {
  /** Both are synthetic. `calm` is the same everywhere, so a scripted resort stands out. */
  weather: 'calm' | 'storms';
  clock: Clock;
  openMeteo: OpenMeteoStandIn;
  network: Network;
  pageErrorCheck: void;
  currentScreen: Screen;
  ranking: RankingScreen;
  resortDetail: ResortScreen;
  lodging: LodgingScreen;
  compare: CompareScreen;
  search: SearchScreen;
  settings: SettingsScreen;
  weights: WeightsSheet;
  trip: TripSheet;
  filters: Sheet;
};

/** Each test gets a fresh install of the production web build. */
export const test = base.extend<TestFixtures, WorkerFixtures>({
  siteDirectory: [path.join(__dirname, '../../../dist/web'), { scope: 'worker', option: true }],
  siteServer: [
    async ({ siteDirectory }, provide) => {
      const server = await startStaticServer({ directory: siteDirectory });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ siteServer }, provide) => provide(siteServer.url),

  weather: ['calm', { option: true }],
  clock: async ({ context }, provide) => {
    const clock = new Clock(context);
    await clock.install();
    await provide(clock);
  },
  openMeteo: ({ clock, weather }, provide) =>
    provide(
      createOpenMeteoStandIn({ clock, model: weather === 'storms' ? stormModel : undefined }),
    ),
  network: [
    async ({ context, openMeteo }, provide) => {
      const network = new Network(context, openMeteo);
      await network.installRoutes();
      await provide(network);
      expect(network.unexpectedUrls, 'requests to unexpected hosts').toEqual([]);
    },
    { auto: true },
  ],
  pageErrorCheck: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      context.on('weberror', (webError) => errors.push(webError.error()));
      await provide();
      expect(errors, 'uncaught page errors').toEqual([]);
    },
    { auto: true },
  ],

  currentScreen: ({ page }, provide) => provide(new Screen(page)),
  ranking: ({ page }, provide) => provide(new RankingScreen(page)),
  resortDetail: ({ page }, provide) => provide(new ResortScreen(page)),
  lodging: ({ page }, provide) => provide(new LodgingScreen(page)),
  compare: ({ page }, provide) => provide(new CompareScreen(page)),
  search: ({ page }, provide) => provide(new SearchScreen(page)),
  settings: ({ page }, provide) => provide(new SettingsScreen(page)),
  weights: ({ page }, provide) => provide(new WeightsSheet(page)),
  trip: ({ page }, provide) => provide(new TripSheet(page)),
  filters: ({ page }, provide) => provide(new Sheet(page, /^Filters/)),
});
