import { fireEventAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton } from '../../../testing/pressButton';
import { buildAccount, buildContact, buildFollowUp } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';
import { listOpenFollowUps } from '../../features/calls/followUps';
import { selectRecords } from '../../sync';

const chooseOutcome = (name: RegExp) => fireEventAsync.press(screen.getByRole('radio', { name }));

/** Dials the contact of an account that has a due follow-up. */
async function startCall() {
  const account = buildAccount();
  const { store } = await renderApp({
    path: 'calls',
    user: { role: 'inside' },
    records: {
      accounts: [account],
      contacts: [buildContact({ accountId: account.id, name: 'Marta', phone: '(515) 555-0142' })],
      followUps: [buildFollowUp({ accountId: account.id, text: 'Send prices' })],
    },
  });
  await pressButton('Call Marta');
  return {
    listCalls: () => selectRecords(store.getState(), 'phoneCalls'),
    listOpenTexts: () =>
      listOpenFollowUps(selectRecords(store.getState(), 'followUps')).map(({ text }) => text),
  };
}

test('the call button dials the contact', async () => {
  await startCall();

  expect(Linking.openURL).toHaveBeenCalledWith('tel:5155550142');
});

test('a call without an outcome is not saved', async () => {
  const { listCalls } = await startCall();

  await pressButton('Save call');

  expect(screen.getByText('Choose how the call went.')).toBeOnTheScreen();
  expect(listCalls()).toEqual([]);
});

test('a conversation completes the due follow-up', async () => {
  const { listOpenTexts } = await startCall();

  await chooseOutcome(/Spoke/);
  await pressButton('Save call');

  expect(listOpenTexts()).toEqual([]);
});

test('an unanswered call leaves the due follow-up open', async () => {
  const { listOpenTexts } = await startCall();

  await chooseOutcome(/No answer/);
  await pressButton('Save call');

  expect(listOpenTexts()).toEqual(['Send prices']);
});

test('a new follow-up replaces the due one', async () => {
  const { listOpenTexts } = await startCall();

  await chooseOutcome(/Voicemail/);
  await pressButton('Tomorrow');
  await fireEventAsync.changeText(screen.getByLabelText('Remind me to'), 'Try again');
  await pressButton('Save call');

  expect(listOpenTexts()).toEqual(['Try again']);
});

test('a logged call opens from the calls of today', async () => {
  await startCall();
  await chooseOutcome(/Took an order/);
  await fireEventAsync.changeText(screen.getByLabelText('Note'), 'Four cases');
  await pressButton('Save call');

  await pressButton('Called today 1');
  await pressButton(/Took an order/);

  expect(await screen.findByText('Four cases')).toBeOnTheScreen();
});

test('a closed log reopens with its note', async () => {
  await startCall();
  await fireEventAsync.changeText(screen.getByLabelText('Note'), 'Four cases');
  await pressButton('Close');

  await pressButton(/Call not logged yet/);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Four cases');
});

test('a discarded call is not offered again', async () => {
  await startCall();

  await pressButton('Discard');

  expect(screen.queryByText('Call not logged yet')).toBeNull();
});

test('a saved call is not offered again', async () => {
  await startCall();
  await chooseOutcome(/Spoke/);

  await pressButton('Save call');

  expect(screen.queryByText('Call not logged yet')).toBeNull();
});

test('a call that the server does not have is not available', async () => {
  await renderApp({
    path: 'calls/unknown',
    handlers: { 'GET /phone-calls/:id': () => ({ status: 404, body: { code: 'not_found' } }) },
  });

  expect(await screen.findByText('Call not available')).toBeOnTheScreen();
});

test('the list fetches no contacts for the accounts of an unassigned market', async () => {
  const listContacts = jest.fn(() => ({ body: { items: [], nextCursor: null } }));
  await renderApp({
    path: 'calls',
    user: { role: 'executive', marketIds: [] },
    records: { accounts: [buildAccount()] },
    handlers: { 'GET /contacts': listContacts },
  });

  await screen.findByTestId('call-row');

  expect(listContacts).not.toHaveBeenCalled();
});
