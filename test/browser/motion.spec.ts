import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { recordMatchCounts } from './support/recordMatchCounts';

const DISPLACED = '[style*="translateY("]:not([style*="translateY(0px)"])';

/** Only the rows use the Web Animations API. */
async function recordWebAnimations(page: Page) {
  const animationIds: string[] = [];
  const session = await page.context().newCDPSession(page);
  session.on('Animation.animationStarted', ({ animation }) => {
    if (animation.type === 'WebAnimation') animationIds.push(animation.id);
  });
  await session.send('Animation.enable');
  return animationIds;
}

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
    const rowAnimations = await recordWebAnimations(page);

    await weights.open();
    await weights.setWeights({ Snow: 2, Price: 5, Lodging: 0 });
    await weights.close();

    expect({
      hasSheetMoved: (await readSheetCounts()).some((count) => count > 0),
      haveRowsMoved: rowAnimations.length > 0,
    }).toEqual({ hasSheetMoved: expectsMotion, haveRowsMoved: expectsMotion });
  });
}
