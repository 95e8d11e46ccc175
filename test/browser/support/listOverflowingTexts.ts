import type { Page } from '@playwright/test';

/** The visible texts that extend sideways beyond an ancestor, except where that can be scrolled. */
export function listOverflowingTexts(page: Page) {
  return page.evaluate(() => {
    const TOLERANCE_PX = 1;

    /** Words are measured alone, because the space at a line break hangs outside the line. */
    function listWordBoxes(textNode: Node) {
      return Array.from(textNode.textContent!.matchAll(/\S+/g), ({ 0: word, index }) => {
        const range = document.createRange();
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);
        return range.getBoundingClientRect();
      });
    }

    function isOverflowing(textNode: Node, textBox: DOMRect) {
      if (textBox.width === 0 || textNode.parentElement?.closest('.leaflet-pane')) return false;

      for (let ancestor = textNode.parentElement; ancestor; ancestor = ancestor.parentElement) {
        const { display, overflowX } = getComputedStyle(ancestor);
        if (overflowX === 'auto' || overflowX === 'scroll') return false;
        if (display === 'contents') continue;
        const box = ancestor.getBoundingClientRect();
        if (Math.max(box.left - textBox.left, textBox.right - box.right) > TOLERANCE_PX)
          return true;
      }
      return false;
    }

    const overflowingTexts = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const textNode = walker.currentNode;
      if (listWordBoxes(textNode).some((wordBox) => isOverflowing(textNode, wordBox))) {
        overflowingTexts.push(textNode.textContent);
      }
    }
    return overflowingTexts;
  });
}
