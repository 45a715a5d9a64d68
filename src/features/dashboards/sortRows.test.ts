import { sortRows } from './sortRows';

const getValue = <Value>(value: Value) => value;

test.each([
  ['ascending', [-2, 0, 10, null]],
  ['descending', [10, 0, -2, null]],
] as const)('rows without a value come last in %s order', (direction, expected) => {
  expect(sortRows([0, null, 10, -2], getValue, direction, 'en')).toEqual(expected);
});

test('names sort by language, with their numbers in numeric order', () => {
  const names = ['Store 10', 'Ávila', 'Store 9', 'bar'];

  expect(sortRows(names, getValue, 'ascending', 'es')).toEqual([
    'Ávila',
    'bar',
    'Store 9',
    'Store 10',
  ]);
});
