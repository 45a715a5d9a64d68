import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildDayRecords } from '../../../testing/plan';
import { buildAccount, buildFollowUp, buildVisit, USER_ID } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';
import { toPlainDate } from '../../utils/plainDates';

const buildToday = (names: string[]) => buildDayRecords(toPlainDate(Date.now()), names);

test('the next stop is the first one without a completed visit', async () => {
  const day = buildToday(['Alpha', 'Bravo']);
  const visits = [buildVisit({ accountId: day.accounts[0].id, status: 'completed' })];

  await renderApp({ records: { ...day, visits } });

  expect(await screen.findByRole('button', { name: /Next stop/ })).toHaveTextContent(/Bravo/);
});

test('one tap checks in at the next stop', async () => {
  const day = buildToday(['Alpha']);
  const { getQueuedRequests } = await renderApp({ records: day });

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Start visit' }));

  expect(getQueuedRequests()).toMatchObject([
    { endpoint: 'createVisit', args: { visitCreate: { accountId: day.accounts[0].id } } },
  ]);
});

test('a visit left open overnight prompts its owner', async () => {
  const account = buildAccount();
  const visits = [buildVisit({ accountId: account.id, checkInAt: '2020-05-01T15:00:00Z' })];

  await renderApp({ records: { accounts: [account], visits } });

  expect(await screen.findByText('Visit left open')).toBeOnTheScreen();
});

test('a due follow-up is shown', async () => {
  const account = buildAccount();
  const followUps = [buildFollowUp({ accountId: account.id, text: 'Send prices' })];

  await renderApp({ records: { accounts: [account], followUps } });

  expect(await screen.findByText(/Send prices/)).toBeOnTheScreen();
});

test('an inside rep sees the calls of today', async () => {
  await renderApp({ user: { role: 'inside' }, records: { accounts: [buildAccount()] } });

  expect(await screen.findByTestId('call-row')).toHaveTextContent(/No recent contact/);
});

test('the admin of an org with only a market is prompted for accounts next', async () => {
  await renderApp({ user: { role: 'executive', isAdmin: true } });

  expect(await screen.findByRole('button', { name: /Next/ })).toHaveTextContent(
    /Add your accounts/,
  );
});

test('visited stops follow the remaining ones', async () => {
  const day = buildToday(['Stop Alpha', 'Stop Bravo']);
  const visits = [buildVisit({ accountId: day.accounts[0].id, status: 'completed' })];

  await renderApp({ records: { ...day, visits } });

  const titles = await screen.findAllByText(/^Stop /);
  expect(titles.map(title => title.props.children)).toEqual(['Stop Bravo', 'Stop Alpha']);
});

test('an unplanned visit counts toward the day', async () => {
  const { accounts, plannedVisits } = buildToday(['Alpha']);
  const unplannedAccount = buildAccount();
  const visits = [buildVisit({ accountId: unplannedAccount.id, status: 'completed' })];

  await renderApp({
    records: { accounts: [...accounts, unplannedAccount], plannedVisits, visits },
  });

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
});

test("today's day note is shown", async () => {
  const date = toPlainDate(Date.now());
  const dayNotes = [{ id: 'day-note', userId: USER_ID, date, text: 'Bring rye samples' }];

  await renderApp({ records: { ...buildToday(['Alpha']), dayNotes } });

  expect(await screen.findByText('Bring rye samples')).toBeOnTheScreen();
});
