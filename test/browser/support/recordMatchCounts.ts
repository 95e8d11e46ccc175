import type { Page } from '@playwright/test';

/**
 * Counts the elements that match `selector` now and after every DOM change, which catches states
 * too brief for polling. Returns a function that reads the counts so far.
 */
export async function recordMatchCounts(page: Page, selector: string) {
  const countsHandle = await page.evaluateHandle((observedSelector) => {
    const countMatches = () => document.querySelectorAll(observedSelector).length;
    const counts = [countMatches()];
    const observer = new MutationObserver(() => counts.push(countMatches()));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    return counts;
  }, selector);
  return () => countsHandle.jsonValue();
}
