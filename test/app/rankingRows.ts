import { jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import sortBy from 'lodash/sortBy';
import { ROW_HEIGHT, VIEWPORT } from './fakeListLayout';
import { runUntilIdle } from './interactions';

const SCROLL_PAUSE_MS = 1000;
const ROW_LABEL_PATTERN = /^Number (\d+), (.+?), score /;

/** `label` is the sentence that a screen reader speaks for the row. */
type RankingRow = { rank: number; name: string; label: string };

// A sheet hides the list from screen readers, though it stays in view.
function queryRowElements() {
  return screen.queryAllByLabelText(ROW_LABEL_PATTERN, { includeHiddenElements: true });
}

/** The rows in and near the viewport. Recycling leaves them out of order in the tree. */
export function listMountedRows(): RankingRow[] {
  const rows = queryRowElements().map(({ props }) => {
    const label: string = props.accessibilityLabel;
    const [, rank, name] = ROW_LABEL_PATTERN.exec(label)!;
    return { rank: Number(rank), name: name!, label };
  });
  return sortBy(rows, 'rank');
}

export function getTopRow() {
  const row = listMountedRows().find(({ rank }) => rank === 1);
  if (!row) throw new Error('The row of rank 1 is not mounted');
  return row;
}

async function scrollToIndex(index: number) {
  // FlashList skips rows ahead of a fast scroll, so each scroll follows a pause.
  await runUntilIdle(() => jest.advanceTimersByTime(SCROLL_PAUSE_MS));
  const nativeEvent = {
    contentOffset: { x: 0, y: index * ROW_HEIGHT },
    contentSize: { width: VIEWPORT.width, height: index * ROW_HEIGHT + VIEWPORT.height },
    layoutMeasurement: VIEWPORT,
  };
  await runUntilIdle(() => fireEvent.scroll(queryRowElements()[0]!, { nativeEvent }));
}

/** Scrolls from the top of the list to its end, reading every row. */
export async function readAllRows() {
  const rows: RankingRow[] = [];
  let unreadRows = listMountedRows();
  while (unreadRows.length > 0) {
    rows.push(...unreadRows);
    await scrollToIndex(rows.length - 1);
    unreadRows = listMountedRows().filter(({ rank }) => rank > rows.length);
  }
  return rows;
}
