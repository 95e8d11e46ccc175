import { expect } from '@playwright/test';
import type { Resort } from '../../../../src/domain/resort';
import { Screen } from './View';

export class LodgingScreen extends Screen {
  readonly rows = this.root.getByTestId('lodging-row');
  readonly names = this.root.getByTestId('lodging-name');
  readonly searchButton = this.getButton('Search for more places at this lift');
  readonly map = this.root.getByRole('group', { name: /^Map of places to stay/ });
  readonly pins = this.map.getByRole('button', { name: /^\d+\. / });
  /** The rings are the map's only dashed paths. */
  readonly rings = this.map.locator('path[stroke-dasharray]');

  async open({ id }: Resort) {
    await this.page.goto(`/resort/${id}/lodging`);
    await expect(this.map).toBeVisible();
  }

  async readDistancesM() {
    const labels = await this.root.getByTestId('lodging-distance').allTextContents();
    return labels.map((label) => parseFloat(label) * (label.endsWith('km') ? 1000 : 1));
  }

  readPinLabels() {
    return this.pins.evaluateAll((pins) => pins.map((pin) => pin.ariaLabel));
  }
}
