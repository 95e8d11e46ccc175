import { expect, test } from './support/fixtures';
import { recordMatchCounts } from './support/recordMatchCounts';

const DISPLACED = '[style*="translateY("]:not([style*="translateY(0px)"])';

test.use({ weather: 'storms' });

for (const { title, reducedMotion, expectsMotion } of [
  {
    title: 'sheets and re-ranked rows slide into position',
    reducedMotion: 'no-preference',
    expectsMotion: true,
  },
  {
    title: 'with reduced motion, sheets and re-ranked rows do not slide',
    reducedMotion: 'reduce',
    expectsMotion: false,
  },
] as const) {
  test(title, async ({ page, ranking, weights }) => {
    await page.emulateMedia({ reducedMotion });
    await ranking.open();
    const readSheetCounts = await recordMatchCounts(page, `${DISPLACED}:has(input[type=range])`);
    const readRowCounts = await recordMatchCounts(page, `${DISPLACED} > [data-testid=resort-row]`);

    await weights.open();
    await weights.setWeights({ Snow: 2, Price: 5, Lodging: 0 });
    await weights.close();

    expect({
      hasSheetMoved: (await readSheetCounts()).some((count) => count > 0),
      haveRowsMoved: (await readRowCounts()).some((count) => count > 0),
    }).toEqual({ hasSheetMoved: expectsMotion, haveRowsMoved: expectsMotion });
  });
}
