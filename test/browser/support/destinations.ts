import { expect, type Locator, type Page } from '@playwright/test';

export type Destination = {
  address: string;
  /** In any language, matches only once the destination is on top and has loaded. */
  getContent(page: Page): Locator;
};

const getScreen = (page: Page) => page.getByRole('main');
const getSheet = (page: Page) => page.getByRole('dialog');

export const SCREENS = {
  Ranking: {
    address: '/?region=alps',
    getContent: (page) => getScreen(page).getByTestId('resort-row').nth(1),
  },
  Search: { address: '/search', getContent: (page) => getScreen(page).getByRole('textbox') },
  Map: { address: '/map', getContent: (page) => getScreen(page).getByTestId('map-selected-dot') },
  Resort: {
    address: '/resort/les-trois-vallees',
    getContent: (page) => getScreen(page).getByTestId('forecast-day').first(),
  },
  Lodging: {
    address: '/resort/les-trois-vallees/lodging',
    getContent: (page) => getScreen(page).getByRole('button', { name: /^1\. / }),
  },
  Media: {
    address: '/resort/les-trois-vallees/media',
    getContent: (page) =>
      getScreen(page).getByRole('heading', { name: 'Les Trois Vallées', level: 2 }),
  },
  Compare: {
    address: '/compare?resorts=les-trois-vallees%2Csaalbach%2Czermatt',
    getContent: (page) => getScreen(page).getByTestId('compare-freshSnow'),
  },
  Settings: { address: '/settings', getContent: (page) => getScreen(page).getByRole('switch') },
  Passes: {
    address: '/passes',
    getContent: (page) => getScreen(page).getByRole('checkbox').first(),
  },
  About: {
    address: '/about',
    getContent: (page) => getScreen(page).getByRole('link', { name: 'CC BY 4.0' }),
  },
  NotFound: {
    address: '/not-found',
    getContent: (page) => getScreen(page).getByRole('button').nth(1),
  },
} satisfies Record<string, Destination>;

export const SHEETS = {
  Weights: {
    address: '/weights',
    getContent: (page) => getSheet(page).getByRole('slider').first(),
  },
  Trip: { address: '/trip', getContent: (page) => getSheet(page).getByRole('group').first() },
  Filters: {
    address: '/filters',
    getContent: (page) => getSheet(page).getByRole('button', { name: '25 km' }),
  },
  Shortlist: {
    address: '/shortlist',
    getContent: (page) => getSheet(page).getByRole('checkbox').first(),
  },
} satisfies Record<string, Destination>;

export const DESTINATIONS = { ...SCREENS, ...SHEETS };

export async function openDestination(page: Page, { address, getContent }: Destination) {
  await page.goto(address);
  await expect(getContent(page)).toBeVisible();
}
