import mean from 'lodash/mean';
import sortBy from 'lodash/sortBy';

/** `NaN` if `values` is empty. */
export function getMedian(values: readonly number[]): number {
  const middle = (values.length - 1) / 2;
  return mean(sortBy(values).slice(Math.floor(middle), Math.ceil(middle) + 1));
}
