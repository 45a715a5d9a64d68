import { fireEventAsync, screen, within } from '@testing-library/react-native';

import type { SeedRecords } from '../../../dev/standIns/api/FeedStandIn';
import { buildDayRecords } from '../../../testing/plan';
import { pressButton } from '../../../testing/pressButton';
import { buildAccount, buildVisit } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';
import { getDayStops, selectPlan } from '../../features/plan/stops';
import { addDays, toPlainDate } from '../../utils/plainDates';

const DATE = '2030-05-01';
const PAST_DATE = '2020-05-01';

async function renderPlan(records: SeedRecords, selectedDate = DATE) {
  const { store } = await renderApp({ path: `plan?date=${selectedDate}`, records });
  await screen.findByRole('button', { name: 'Copy last week' });
  const listNames = (date = DATE) =>
    getDayStops(selectPlan(store.getState()), date).map(stop => stop.account.name);
  return { listNames };
}

test('an empty week prompts for accounts', async () => {
  await renderPlan({});

  expect(screen.getByText('Add accounts to your week')).toBeOnTheScreen();
});

test('accounts are added in the order selected', async () => {
  const accounts = ['Alpha', 'Bravo'].map(name => buildAccount({ name }));
  const { listNames } = await renderPlan({ accounts });

  await pressButton('Add accounts');
  await fireEventAsync.press(await screen.findByRole('checkbox', { name: /Bravo/ }));
  await fireEventAsync.press(screen.getByRole('checkbox', { name: /Alpha/ }));
  await pressButton('Add 2 accounts');

  expect(listNames()).toEqual(['Bravo', 'Alpha']);
});

test('no account can be selected for a full day', async () => {
  const day = buildDayRecords(
    DATE,
    Array.from({ length: 20 }, (_, index) => `Stop ${index}`),
  );
  await renderPlan({ ...day, accounts: [...day.accounts, buildAccount({ name: 'Extra' })] });

  await pressButton('Add accounts to Wednesday, May 1');

  expect(await screen.findByRole('checkbox', { name: /Extra/ })).toBeDisabled();
});

test('a stop moves earlier without dragging', async () => {
  const { listNames } = await renderPlan(buildDayRecords(DATE, ['Alpha', 'Bravo']));

  await pressButton(/Bravo/);
  await pressButton('Move earlier');

  expect(listNames()).toEqual(['Bravo', 'Alpha']);
});

test('a stop moves to another day', async () => {
  const { listNames } = await renderPlan(buildDayRecords(DATE, ['Alpha']));

  await pressButton(/Alpha/);
  await pressButton(/Move to another day/);
  await fireEventAsync.press(screen.getByRole('radio', { name: /Friday/ }));

  expect([listNames(), listNames('2030-05-03')]).toEqual([[], ['Alpha']]);
});

test('undo restores a removed stop to its position', async () => {
  const { listNames } = await renderPlan(buildDayRecords(DATE, ['Alpha', 'Bravo']));

  await pressButton(/Alpha/);
  await pressButton(/Remove from plan/);
  await pressButton('Undo');

  expect(listNames()).toEqual(['Alpha', 'Bravo']);
});

test('a stop with a completed visit that day shows its time', async () => {
  const day = buildDayRecords(DATE, ['Alpha']);
  const checkInAt = new Date(2030, 4, 1, 8, 40).toISOString();
  const visits = [buildVisit({ accountId: day.accounts[0].id, status: 'completed', checkInAt })];

  await renderPlan({ ...day, visits });

  expect(within(screen.getByTestId('plan-stop')).getByText(/Visited 8:40/)).toBeOnTheScreen();
});

test('copying last week names the archived account that it skipped', async () => {
  const lastWeek = buildDayRecords('2030-04-24', ['Alpha', 'Closed Bar']);
  lastWeek.accounts[1].archived = true;
  await renderPlan(lastWeek);

  await pressButton('Copy last week');

  expect(await screen.findByText('1 skipped: the account is archived')).toBeOnTheScreen();
  expect(screen.getByText('Closed Bar')).toBeOnTheScreen();
});

test('undo removes the copied stops and keeps the others', async () => {
  const lastWeek = buildDayRecords('2030-04-24', ['Copied']);
  const thisWeek = buildDayRecords(DATE, ['Planned']);
  const { listNames } = await renderPlan({
    accounts: [...lastWeek.accounts, ...thisWeek.accounts],
    plannedVisits: [...lastWeek.plannedVisits, ...thisWeek.plannedVisits],
  });
  await pressButton('Copy last week');

  await pressButton('Undo');

  expect(listNames()).toEqual(['Planned']);
});

test('a past stop without a visit is marked as missed', async () => {
  await renderPlan(buildDayRecords(PAST_DATE, ['Alpha']), PAST_DATE);

  expect(within(screen.getByTestId('plan-stop')).getByText('Missed')).toBeOnTheScreen();
});

test('the first day offered for a missed stop is today', async () => {
  const { listNames } = await renderPlan(buildDayRecords(PAST_DATE, ['Alpha']), PAST_DATE);
  await pressButton(/Alpha/);
  await pressButton(/Move to another day/);

  await fireEventAsync.press(screen.getAllByRole('radio')[0]);

  expect(listNames(toPlainDate(Date.now()))).toEqual(['Alpha']);
});

test('an account that was missed yesterday is the first suggestion', async () => {
  const today = toPlainDate(Date.now());
  const { accounts, plannedVisits } = buildDayRecords(addDays(today, -1), ['Zulu']);
  await renderPlan(
    { accounts: [...accounts, buildAccount({ name: 'Alpha' })], plannedVisits },
    today,
  );

  await pressButton(/^Add accounts to Sunday/);

  const [firstRow] = await screen.findAllByRole('checkbox');
  expect(firstRow).toHaveTextContent(/Zulu.*Missed/);
});
