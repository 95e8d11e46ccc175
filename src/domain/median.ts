import mean from 'lodash/mean';

/** Returns `null` for an empty array. */
export function getMedian(values: readonly number[]): number | null {
  if (values.length === 0) return null;
  const middleIndex = (values.length - 1) / 2;
  return mean(
    Float64Array.from(values)
      .sort()
      .slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1),
  );
}
