import { buildStop } from '../../../testing/plan';
import { buildVisit } from '../../../testing/records';
import { shortenDay } from './dayRoute';

const METERS_PER_HUNDREDTH_DEGREE = 1112;

const buildStopAt = (offset: number) => buildStop({ name: `${offset}`, lat: 41 + offset / 100 });

test('the rest of the day continues from the last visited stop', () => {
  const visitedStop = { ...buildStopAt(4), completedVisit: buildVisit() };

  const { stops } = shortenDay([buildStopAt(1), visitedStop, buildStopAt(3), buildStopAt(2)]);

  expect(stops.map(stop => stop.account.name)).toEqual(['4', '3', '2', '1']);
});

test('the saving is the difference in straight-line distance', () => {
  const { savedM } = shortenDay([1, 3, 2].map(buildStopAt));

  expect(savedM).toBeCloseTo(METERS_PER_HUNDREDTH_DEGREE, 0);
});
