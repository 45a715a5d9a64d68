import { buildStop } from '../../../testing/plan';
import { prepareWeekCopy } from './copyWeek';

const LAST_TUESDAY = '2030-04-23';
const TUESDAY = '2030-04-30';

test('stops are copied to the same weekday in order', () => {
  const stops = [buildStop(), buildStop()];

  const copy = prepareWeekCopy({ [LAST_TUESDAY]: stops }, [TUESDAY], TUESDAY);

  expect(copy.days).toEqual([{ date: TUESDAY, accountIds: stops.map(stop => stop.accountId) }]);
});

test('an archived account is skipped', () => {
  const stop = buildStop({ name: 'Closed Bar', archived: true });

  const copy = prepareWeekCopy({ [LAST_TUESDAY]: [stop] }, [TUESDAY], TUESDAY);

  expect(copy).toMatchObject({ copiedCount: 0, skippedNames: { archived: ['Closed Bar'] } });
});

test('an account that is already planned that day is skipped', () => {
  const stop = buildStop({ name: 'Copper Still' });

  const copy = prepareWeekCopy({ [LAST_TUESDAY]: [stop], [TUESDAY]: [stop] }, [TUESDAY], TUESDAY);

  expect(copy).toMatchObject({ copiedCount: 0, skippedNames: { duplicate: ['Copper Still'] } });
});

test('stops beyond the daily cap are skipped', () => {
  const plan = {
    [LAST_TUESDAY]: [buildStop({ name: 'Twentieth' }), buildStop({ name: 'Extra' })],
    [TUESDAY]: Array.from({ length: 19 }, () => buildStop()),
  };

  const copy = prepareWeekCopy(plan, [TUESDAY], TUESDAY);

  expect(copy).toMatchObject({ copiedCount: 1, skippedNames: { dayFull: ['Extra'] } });
});

test('a stop is not copied to a past day', () => {
  const stop = buildStop({ name: 'Copper Still' });

  const copy = prepareWeekCopy({ [LAST_TUESDAY]: [stop] }, [TUESDAY], '2030-05-01');

  expect(copy).toMatchObject({ copiedCount: 0, skippedNames: { dayPast: ['Copper Still'] } });
});
