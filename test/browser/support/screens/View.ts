import { expect, type Locator, type Page } from '@playwright/test';

/** String arguments match exactly. */
class View {
  constructor(
    protected readonly page: Page,
    readonly root: Locator,
  ) {}

  get alert() {
    return this.root.getByRole('alert');
  }

  get selectedChoices() {
    return this.root.getByRole('button', { pressed: true });
  }

  getButton(name: string | RegExp) {
    return this.root.getByRole('button', { name, exact: true });
  }

  getHeading(name: string) {
    return this.root.getByRole('heading', { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.root.getByText(text, { exact: true });
  }

  getCheckbox(title: string) {
    return this.root
      .getByRole('checkbox')
      .filter({ has: this.page.getByText(title, { exact: true }) });
  }

  getChoice(groupName: string, name: string) {
    return this.root
      .getByRole('group', { name: groupName, exact: true })
      .getByRole('button', { name, exact: true });
  }
}

/** The top of the navigation stack. The screens under it have no accessible role. */
export class Screen extends View {
  constructor(page: Page) {
    super(page, page.getByRole('main'));
  }

  /** Presses the app's own Back button, and waits until the address has followed. */
  async goBack() {
    const previousUrl = this.page.url();
    await this.getButton('Back').click();
    await expect(this.page).not.toHaveURL(previousUrl);
  }
}

export class Sheet extends View {
  readonly openButton: Locator;
  /** The opaque part, which slides in. The dialog itself fills the screen. */
  readonly panel = this.root.locator('[style*=translateY]');

  constructor(page: Page, openButtonName: RegExp) {
    super(page, page.getByRole('dialog'));
    this.openButton = page.getByRole('button', { name: openButtonName });
  }

  async open() {
    await this.openButton.click();
    await expect(this.root).toBeVisible();
  }

  /** Presses Done, and waits until the address has followed. */
  async close() {
    const previousUrl = this.page.url();
    await this.getButton('Done').click();
    await expect(this.page).not.toHaveURL(previousUrl);
  }
}
