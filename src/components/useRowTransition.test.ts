import { isSingleRowChange } from './useRowTransition';

test.each([
  ['a removed row', 'abc', 'ac', true],
  ['an added row', 'ac', 'abc', true],
  ['a removed row whose gap the next row fills', 'abc', 'acd', true],
  ['the same rows', 'abc', 'abc', false],
  ['another page of rows', 'ab', 'abcd', false],
  ['the rows of another filter', 'abc', 'xyz', false],
])('isSingleRowChange for %s (%s to %s) is %s', (_case, previousRows, rows, expected) => {
  expect(isSingleRowChange([...previousRows], [...rows], row => row)).toBe(expected);
});
