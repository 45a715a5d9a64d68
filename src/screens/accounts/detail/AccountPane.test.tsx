import { fireEventAsync, screen } from '@testing-library/react-native';

import { pressButton } from '../../../../testing/pressButton';
import { buildAccount, buildContact, buildNote } from '../../../../testing/records';
import { renderScreen } from '../../../../testing/renderScreen';
import type { TestSetup } from '../../../../testing/testSession';
import { AccountPane } from './AccountPane';

const account = buildAccount();
const contact = buildContact({ accountId: account.id, name: 'Marta Ortiz' });

const typeText = (label: string, text: string) =>
  fireEventAsync.changeText(screen.getByLabelText(label), text);
const createPageHandler = (items: object[]) => () => ({ body: { items, nextCursor: null } });

function renderPane({ records, ...setup }: TestSetup = {}) {
  return renderScreen(<AccountPane account={account} />, {
    records: { accounts: [account], ...records },
    ...setup,
  });
}

test('a new contact appears before it is synced', async () => {
  await renderPane();
  await pressButton('Add contact');
  await typeText('Contact name', 'Jon Lindqvist');

  await pressButton('Save contact');

  expect(await screen.findByText('Jon Lindqvist')).toBeOnTheScreen();
});

test('an invalid phone number blocks the save and is explained', async () => {
  const { getQueuedRequests } = await renderPane({ records: { contacts: [contact] } });
  await pressButton(/^Marta Ortiz/);
  await typeText('Phone', 'ask at the bar');

  await pressButton('Save contact');

  expect(screen.getByText('Enter a phone number of 7 to 15 digits.')).toBeOnTheScreen();
  expect(getQueuedRequests()).toEqual([]);
});

test('closing an edited contact asks before discarding', async () => {
  await renderPane();
  await pressButton('Add contact');
  await typeText('Contact name', 'Jon');
  await pressButton('Close');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Contact name')).toHaveDisplayValue('Jon');
});

test('the contacts of an unassigned market are fetched', async () => {
  await renderPane({
    user: { role: 'executive', marketIds: [] },
    handlers: { 'GET /contacts': createPageHandler([contact]) },
  });

  expect(await screen.findByText('Marta Ortiz')).toBeOnTheScreen();
});

test('an unsaved note is kept as a draft', async () => {
  await renderPane();
  await pressButton('Note');
  await typeText('Note', 'Wants a tasting.');
  await pressButton('Close');

  await pressButton('Draft');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Wants a tasting.');
});

test('Activity adds older notes from the server to those of the replica, each once', async () => {
  const recentNote = buildNote({ accountId: account.id, text: 'Recent text' });
  const oldNote = buildNote({
    accountId: account.id,
    text: 'Old text',
    createdAt: '2024-03-01T12:00:00Z',
  });
  await renderPane({
    records: { notes: [recentNote] },
    handlers: {
      'GET /notes': createPageHandler([recentNote, oldNote]),
      'GET /visits': createPageHandler([]),
    },
  });

  await fireEventAsync.press(screen.getByRole('tab', { name: 'Activity' }));

  await screen.findByText('Old text');
  expect(screen.getAllByText(/ text$/).map(text => text.props.children)).toEqual([
    'Recent text',
    'Old text',
  ]);
});

test('a deleted note does not return from the fetched history', async () => {
  const note = buildNote({ accountId: account.id });
  await renderPane({
    handlers: { 'GET /notes': createPageHandler([note]), 'GET /visits': createPageHandler([]) },
  });
  await fireEventAsync.press(screen.getByRole('tab', { name: 'Activity' }));
  await pressButton('Delete note');

  await pressButton('Delete');

  expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
});
