import { markBest } from '../../src/domain/comparison';

it.each([
  ['marks the highest value', [1, 3, 2], [false, true, false]],
  ['marks each resort that shares the lead', [3, 3, 2], [true, true, false]],
  ['marks nothing when all are equal', [2, 2], [false, false]],
  ['marks nothing when only one value is known', [2, null], [false, false]],
])('%s', (_, values, expectedMarks) => {
  expect(markBest(values)).toEqual(expectedMarks);
});
