import moment from 'moment';
import 'moment/locale/es';

import { addDays, isPlainDate, listWeekDates } from './plainDates';

beforeEach(() => moment.locale('en'));

test.each(['en', 'es'])('a Sunday ends the week that began on Monday in locale %s', locale => {
  moment.locale(locale);

  const weekDates = listWeekDates('2030-05-05');

  expect([weekDates[0], weekDates[6]]).toEqual(['2030-04-29', '2030-05-05']);
});

test('addDays crosses a year boundary', () => {
  expect(addDays('2030-12-31', 1)).toBe('2031-01-01');
});

test.each([undefined, '', '2030-02-30', '1 May'])('%p is not a plain date', value => {
  expect(isPlainDate(value)).toBe(false);
});
