import { expect } from '@playwright/test';
import type { Resort } from '../../../../src/domain/resort';
import { Screen } from './View';

export class CompareScreen extends Screen {
  readonly names = this.root.getByTestId('compare-name');

  async open(resorts: readonly Resort[], querySuffix = '') {
    await this.page.goto(`/compare?resorts=${resorts.map(({ id }) => id).join(',')}${querySuffix}`);
    await expect(this.names).toHaveCount(resorts.length);
  }

  /** A cell's accessible name is its resort and its value, separated by a comma. */
  getCells(lineId: string, name = /, /) {
    return this.root.getByTestId(`compare-${lineId}`).getByRole('img', { name });
  }

  getBestCell(lineId: string) {
    return this.getCells(lineId, /, Best$/);
  }
}
