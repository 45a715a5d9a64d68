import { createFormatters } from './formatters';
import { i18n } from './i18n';

const american = createFormatters('en-US', i18n.getFixedT('en'));
const mexican = createFormatters('es-MX', i18n.getFixedT('es'));

test.each([
  [30, '98 ft'],
  [1000, '0.6 mi'],
  [22_500, '14 mi'],
])('%d m is %s in the United States', (meters, expected) => {
  expect(american.formatDistance(meters)).toBe(expected);
});

test.each([
  [30, '30 m'],
  [1240, '1.2 km'],
])('%d m is %s in Mexico', (meters, expected) => {
  expect(mexican.formatDistance(meters)).toBe(expected);
});

test.each([
  [950, '950'],
  [9312, '9.3k'],
  [999_999, '1M'],
  [-11_200_000, '-11.2M'],
])('%d is compacted to %s', (value, expected) => {
  expect(american.formatCompact(value)).toBe(expected);
});

test('a plain date keeps its calendar day', () => {
  expect(american.formatDate('2027-05-01', 'medium')).toBe('May 1, 2027');
});

test('a relative day counts calendar days, not 24-hour periods', () => {
  expect(american.formatRelativeDay('2027-01-11T23:50', '2027-01-12T00:10')).toBe('yesterday');
});

test('a relative day is worded in the language', () => {
  expect(mexican.formatRelativeDay('2027-01-01', '2027-01-13')).toBe('hace 12 días');
});

test('a duration of an hour or more has hours and minutes', () => {
  expect(american.formatDuration(95 * 60)).toBe('1 h 35 min');
});

test('an amount has the sign of its currency', () => {
  expect(american.formatMoney(1240.5, 'GBP', 2)).toBe('£1,240.50');
});
