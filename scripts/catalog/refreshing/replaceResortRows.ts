import sortBy from 'lodash/sortBy';

/** Replaces all rows of `resortIds` with `newRows`. Sorted by resort, to keep the diff small. */
export function replaceResortRows<ChildRow extends { resort_id: string }>(
  currentRows: readonly ChildRow[],
  resortIds: readonly string[],
  newRows: readonly ChildRow[],
): ChildRow[] {
  const replacedIds = new Set(resortIds);
  const keptRows = currentRows.filter((row) => !replacedIds.has(row.resort_id));
  return sortBy([...keptRows, ...newRows], 'resort_id');
}
