import { chromium, type Page } from '@playwright/test';
import { parseForecastQuery } from '../dev/weather/forecastQuery';
import { createStormModel } from '../dev/weather/stormModel';
import { buildWireLocations, serializeLocations } from '../dev/weather/wireFormat';
import { getChromiumLaunchOptions } from './web/chromium';
import { startStaticServer } from './web/startStaticServer';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const NOW_MS = Date.parse('2027-01-08T08:10:00Z');
/** Longer than any transition. */
const SETTLE_DELAY_MS = 600;

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
}

async function tapButton(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('button', { name }).first().click();
}

async function routeSyntheticWeather(page: Page): Promise<void> {
  const model = createStormModel({ seed: 1 });
  await page.route(/^https:/, (route) => route.abort());
  await page.route('https://api.open-meteo.com/**', (route) => {
    const query = parseForecastQuery(route.request().url());
    return route.fulfill({ body: serializeLocations(buildWireLocations(query, model, NOW_MS)) });
  });
}

async function captureJourney(page: Page): Promise<void> {
  await page.goto('/trip');
  await tapButton(page, /^Town or city/);
  await page.getByRole('textbox').fill('Aosta');
  await tapButton(page, /^Aosta/);
  await tapButton(page, /^Done/);
  await saveScreenshot(page, 'ranking');

  await page.emulateMedia({ colorScheme: 'dark' });
  await tapButton(page, /^Weights/);
  await page.getByRole('slider', { name: 'Snow' }).fill('5');
  await page.getByRole('slider', { name: 'Price' }).fill('1');
  await page.getByRole('heading', { name: 'What matters to you' }).click();
  await saveScreenshot(page, 'weights');
  await tapButton(page, /^Done/);
  await page.emulateMedia({ colorScheme: 'light' });

  await page.getByTestId('resort-row').first().click();
  await saveScreenshot(page, 'detail');

  await page.goto('/compare?resorts=zermatt,verbier,courmayeur&from=2027-01-09&to=2027-01-10');
  await page.getByTestId('compare-score').waitFor();
  await saveScreenshot(page, 'compare');
}

async function captureScreenshots(): Promise<void> {
  const server = await startStaticServer({ directory: 'dist/web' });
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({
    baseURL: server.url,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-IE',
    timezoneId: 'Europe/Berlin',
    serviceWorkers: 'block',
  });
  await page.clock.setSystemTime(NOW_MS);
  await routeSyntheticWeather(page);
  await captureJourney(page);
  await browser.close();
  await server.close();
}

void captureScreenshots();
