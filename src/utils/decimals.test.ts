import { parseDecimal } from './decimals';

test.each([
  ['12', 12],
  [' 29.99 ', 29.99],
  ['29,99', 29.99],
  ['.5', 0.5],
  ['0', 0],
])('%j parses as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', 'four', '1e3', '-1', '1.2.3', '1,200'])('%j is not a number', text => {
  expect(parseDecimal(text)).toBeNull();
});
