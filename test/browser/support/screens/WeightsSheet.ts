import { expect, type Page } from '@playwright/test';
import { getBox } from '../geometry';
import { Sheet } from './View';

const MAX_WEIGHT = 5;
/** Keeps the pointer on the thumb at either end of the track. */
const THUMB_RADIUS = 12;

type FactorName = 'Snow' | 'Weather' | 'Price' | 'Lodging' | 'Distance';
type NamedWeights = Partial<Record<FactorName, number>>;

export class WeightsSheet extends Sheet {
  readonly presetMenuButton = this.getButton('Rename or delete preset');

  constructor(page: Page) {
    super(page, /^Weights/);
  }

  getSlider(name: string) {
    return this.root.getByRole('slider', { name, exact: true });
  }

  async setWeights(weights: NamedWeights) {
    for (const [name, weight] of Object.entries(weights)) {
      await this.getSlider(name).fill(String(weight));
    }
  }

  async expectWeights(weights: NamedWeights) {
    for (const [name, weight] of Object.entries(weights)) {
      await expect(this.getSlider(name)).toHaveValue(String(weight));
    }
  }

  /** Moves the mouse to where the thumb of the slider `name` is at `weight`. */
  async moveMouseTo(name: FactorName, weight: number) {
    const slider = this.getSlider(name);
    const { width, height } = await getBox(slider);
    const x = THUMB_RADIUS + ((width - 2 * THUMB_RADIUS) * weight) / MAX_WEIGHT;
    await slider.hover({ position: { x, y: height / 2 } });
  }

  async savePreset(name: string) {
    await this.getButton('Save as new').click();
    await this.submitPresetName(name);
  }

  async renameActivePreset(name: string) {
    await this.presetMenuButton.click();
    await this.getButton('Rename').click();
    await this.submitPresetName(name);
  }

  private async submitPresetName(name: string) {
    await this.root.getByRole('textbox', { name: 'Preset name' }).fill(name);
    await this.getButton('Save').click();
  }
}
