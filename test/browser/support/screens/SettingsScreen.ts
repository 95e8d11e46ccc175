import { expect } from '@playwright/test';
import type { Coordinates } from '../../../../src/domain/geo';
import { Screen } from './View';

export class SettingsScreen extends Screen {
  readonly locationSwitch = this.root.getByRole('switch', { name: 'Location' });
  readonly passesButton = this.getButton(/^Passes /);

  /** Opens Settings from the ranking. */
  async open() {
    await this.getButton('Settings').click();
    await expect(this.getHeading('Settings')).toBeVisible();
  }

  /** From the ranking, turns location on at a simulated position and returns to the ranking. */
  async enableLocationAt({ lat, lon }: Coordinates) {
    await this.page.context().grantPermissions(['geolocation']);
    await this.page.context().setGeolocation({ latitude: lat, longitude: lon });
    await this.open();
    await this.locationSwitch.click();
    await this.goBack();
    await expect(this.getText(/ away/).first()).toBeVisible();
  }

  /** From the ranking, marks a pass as held and returns to the ranking. */
  async holdPass(passName: string) {
    await this.open();
    await this.passesButton.click();
    await this.getCheckbox(passName).check();
    await this.goBack();
    await this.goBack();
  }

  async clearAllData() {
    await this.getButton('Clear all my data').click();
    await this.page.getByRole('dialog').getByRole('button', { name: 'Clear everything' }).click();
    await expect(this.page.getByText('Your data has been cleared')).toBeVisible();
  }
}
