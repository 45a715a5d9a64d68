import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildDayRecords } from '../../../testing/plan';
import { buildAccount, buildFollowUp, buildVisit } from '../../../testing/records';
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
