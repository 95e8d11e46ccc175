import { expect, type Page } from '@playwright/test';
import { Sheet } from './View';

export class TripSheet extends Sheet {
  constructor(page: Page) {
    super(page, /^Dates: /);
  }

  async chooseDates(shortcut: string) {
    await this.getChoice('Dates', shortcut).click();
  }

  async chooseTown(name: string) {
    await this.getChoice('Starting from', 'Town or city').click();
    await expect(this.root.getByRole('textbox', { name: 'Town or city' })).toBeFocused();
    await this.page.keyboard.insertText(name);
    await this.getText(name).first().click();
  }

  async chooseTravelLimit(limit: string) {
    await this.getChoice('Travel limit, in a straight line', limit).click();
  }
}
