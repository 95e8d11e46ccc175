import { expect } from '@playwright/test';
import sum from 'lodash/sum';
import type { Resort } from '../../../../src/domain/resort';
import { Screen } from './View';

export class ResortScreen extends Screen {
  readonly total = this.root.getByTestId('detail-total');
  readonly snowfall72h = this.root.getByTestId('snowfall-72h');
  readonly forecastDays = this.root.getByTestId('forecast-day');
  readonly note = this.root.getByRole('textbox', { name: 'Trip note' });
  readonly favouriteButton = this.getButton(/^Favourite: /);

  async open({ id, name }: Resort) {
    await this.page.goto(`/resort/${id}`);
    await expect(this.getHeading(name)).toBeVisible();
  }

  getFactorScore(factorName: string) {
    return this.root.getByTestId(`factor-score-${factorName.toLowerCase()}`);
  }

  /** The mean of the factor scores on screen, weighted by `weightsByFactorName`. */
  async calculateWeightedMean(weightsByFactorName: Record<string, number>) {
    let weightedSum = 0;
    for (const [factorName, weight] of Object.entries(weightsByFactorName)) {
      weightedSum += weight * Number(await this.getFactorScore(factorName).innerText());
    }
    return weightedSum / sum(Object.values(weightsByFactorName));
  }
}
