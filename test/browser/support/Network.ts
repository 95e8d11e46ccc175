import type { BrowserContext, Locator, Route } from '@playwright/test';
import type { OpenMeteoStandIn } from '../../support/openMeteoStandIn';

const NON_LOOPBACK_URL = /^https?:\/\/(?!127\.0\.0\.1:)/;
const FORECAST_URL = /^https:\/\/api\.open-meteo\.com\/v1\/forecast\?/;
const TILE_URL = /^https:\/\/tile\.openstreetmap\.org\//;
const BLANK_TILE = '<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256"/>';

/** Answers or aborts every request that would leave the machine. */
export class Network {
  readonly unexpectedUrls: string[] = [];
  readonly tileUrls: string[] = [];
  private areTilesFailing = false;
  private isHoldingForecasts = false;
  private heldRoutes: Route[] = [];

  constructor(
    private readonly context: BrowserContext,
    private readonly openMeteo: OpenMeteoStandIn,
  ) {}

  async installRoutes() {
    // Later routes take precedence.
    await this.context.route(NON_LOOPBACK_URL, (route) => {
      this.unexpectedUrls.push(route.request().url());
      return route.abort();
    });
    await this.context.route(TILE_URL, (route) => {
      this.tileUrls.push(route.request().url());
      if (this.areTilesFailing) return route.abort();
      return route.fulfill({ contentType: 'image/svg+xml', body: BLANK_TILE });
    });
    await this.context.route(FORECAST_URL, async (route) => {
      if (this.isHoldingForecasts) this.heldRoutes.push(route);
      else await this.answerForecast(route);
    });
  }

  failTiles() {
    this.areTilesFailing = true;
  }

  get heldForecastCount() {
    return this.heldRoutes.length;
  }

  /** Keeps forecast requests in flight until `releaseForecasts` is called. */
  holdForecasts() {
    this.isHoldingForecasts = true;
  }

  /** Delivers the held responses in request order. */
  async releaseForecasts() {
    for (const route of this.heldRoutes) await this.answerForecast(route);
    this.heldRoutes = [];
    this.isHoldingForecasts = false;
  }

  /** Clicks `control`, and returns the URL of the tab that it opens. */
  async captureOpenedUrl(control: Locator) {
    const answerNavigation = (route: Route) =>
      route.request().isNavigationRequest()
        ? route.fulfill({ contentType: 'text/html', body: '<title>External page</title>' })
        : route.fallback();

    await this.context.route(NON_LOOPBACK_URL, answerNavigation);
    const [tab] = await Promise.all([this.context.waitForEvent('page'), control.click()]);
    await tab.waitForURL(NON_LOOPBACK_URL);
    const url = new URL(tab.url());
    await tab.close();
    await this.context.unroute(NON_LOOPBACK_URL, answerNavigation);
    return url;
  }

  /** A `timeout` or `stalled-body` delivery leaves the request unanswered. */
  private async answerForecast(route: Route) {
    const { status, body, delivery } = this.openMeteo.respond(route.request().url());
    if (delivery === 'network-error') await route.abort();
    if (delivery === 'complete') {
      await route.fulfill({ status, body, contentType: 'application/json' });
    }
  }
}
