import { expect } from '@playwright/test';
import { Screen } from './View';

type RowContent = { rank: number; name: string; text: string };

export class RankingScreen extends Screen {
  // Rows behind a sheet are visible but have no accessible role, so these use test IDs.
  readonly rows = this.page.getByTestId('resort-row').filter({ visible: true });
  readonly names = this.rows.getByTestId('resort-name');
  readonly refreshButton = this.getButton(/^Refresh: /);
  readonly datesButton = this.getButton(/^Dates: /);

  async open(address = '/') {
    await this.page.goto(address);
    await this.waitForConditions();
  }

  async waitForConditions() {
    await expect(this.refreshButton).toContainText('updated');
  }

  getRow(resortName: string) {
    return this.rows.filter({ has: this.page.getByText(resortName, { exact: true }) });
  }

  getRowAtRank(rank: number) {
    const rankLabel = this.page.getByTestId('resort-rank').getByText(String(rank), { exact: true });
    return this.rows.filter({ has: rankLabel });
  }

  /** With no pass held, "Passes only" asks for one and then turns on. */
  async filterByNewPass(passName: string) {
    await this.getButton('Passes only').click();
    await this.getCheckbox(passName).check();
    await this.goBack();
  }

  async readTopNames(count: number) {
    await expect(this.getRowAtRank(count)).toBeVisible();
    return (await this.names.allTextContents()).slice(0, count);
  }

  async scrollToRank(rank: number) {
    await this.readRows(rank);
  }

  /** The list mounts only the rows near the viewport, so this scrolls down as it reads. */
  private async readRows(rowCount: number) {
    const rows: RowContent[] = [];
    while (rows.length < rowCount) {
      await expect(this.getRowAtRank(rows.length + 1)).toBeVisible();
      for (const row of await this.readMountedRows()) {
        if (row.rank === rows.length + 1 && row.rank <= rowCount) rows.push(row);
      }
      await this.getRowAtRank(rows.length).evaluate((row) => row.scrollIntoView());
    }
    return rows;
  }

  /** Reads to the end of the list, whose length the status line states. */
  async readAllRows() {
    return this.readRows(parseInt(await this.refreshButton.innerText(), 10));
  }

  private readMountedRows(): Promise<RowContent[]> {
    return this.rows.evaluateAll((rows: HTMLElement[]) =>
      rows.map((row) => ({
        rank: Number(row.querySelector('[data-testid=resort-rank]')?.textContent),
        name: row.querySelector('[data-testid=resort-name]')?.textContent ?? '',
        text: row.innerText,
      })),
    );
  }
}
