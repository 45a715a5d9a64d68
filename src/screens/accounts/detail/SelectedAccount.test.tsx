import { fireEventAsync, screen } from '@testing-library/react-native';

import type { Handler } from '../../../../dev/standIns/api/messages';
import { pressButton } from '../../../../testing/pressButton';
import {
  buildAccount,
  buildContact,
  buildFollowUp,
  buildNote,
  buildPhoneCall,
  buildPlannedVisit,
} from '../../../../testing/records';
import { renderScreen } from '../../../../testing/renderScreen';
import type { TestSetup } from '../../../../testing/testSession';
import { addDays, toPlainDate } from '../../../utils/plainDates';
import { SelectedAccount } from './SelectedAccount';

const account = buildAccount();
const contact = buildContact({ accountId: account.id, name: 'Marta Ortiz' });

const typeText = (label: string, text: string) =>
  fireEventAsync.changeText(screen.getByLabelText(label), text);
const createPageHandler = (items: object[]) => () => ({ body: { items, nextCursor: null } });

const openActivity = () => fireEventAsync.press(screen.getByRole('tab', { name: 'Activity' }));

function createActivityHandlers(listNotes: Handler) {
  return {
    'GET /notes': listNotes,
    'GET /visits': createPageHandler([]),
    'GET /phone-calls': createPageHandler([]),
  };
}

function renderPane({ records, ...setup }: TestSetup = {}) {
  return renderScreen(<SelectedAccount accountId={account.id} />, {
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

test("an inside rep's main action dials the account", async () => {
  await renderPane({ user: { role: 'inside' }, records: { contacts: [contact] } });

  await pressButton('Call');

  expect(screen.getByRole('heading', { name: 'Log the call' })).toBeOnTheScreen();
});

test("the latest note can be a call's", async () => {
  const notes = [buildNote({ accountId: account.id, createdAt: '2024-03-01T12:00:00Z' })];
  const phoneCalls = [buildPhoneCall({ accountId: account.id, note: 'Four cases' })];

  await renderPane({ records: { notes, phoneCalls } });

  expect(screen.getByText('Four cases')).toBeOnTheScreen();
});

describe('Next steps', () => {
  const today = toPlainDate(Date.now());

  test('adds the account to a day of the plan', async () => {
    await renderPane();
    await pressButton('Add to plan');

    await fireEventAsync.press(screen.getAllByRole('radio')[1]);

    expect(await screen.findByText('Visit tomorrow')).toBeOnTheScreen();
  });

  test('omits a past stop', async () => {
    const plannedVisits = [-1, 3].map(dayCount =>
      buildPlannedVisit({ accountId: account.id, date: addDays(today, dayCount) }),
    );

    await renderPane({ records: { plannedVisits } });

    expect(screen.getByText(/^Visit (?!status)/)).toHaveTextContent('Visit in 3 days');
  });

  test('adds a follow-up, due tomorrow by default', async () => {
    const { getQueuedRequests } = await renderPane();
    await pressButton('Add follow-up');
    await typeText('Remind me to', 'Send prices');

    await pressButton('Save follow-up');

    expect(getQueuedRequests()).toMatchObject([
      { args: { followUpCreate: { dueDate: addDays(today, 1), text: 'Send prices' } } },
    ]);
  });

  test('postpones a follow-up', async () => {
    const followUps = [buildFollowUp({ accountId: account.id, text: 'Send prices' })];
    await renderPane({ records: { followUps } });
    await pressButton('Send prices');
    await pressButton('In a week');

    await pressButton('Save follow-up');

    expect(await screen.findByText('Due in 7 days')).toBeOnTheScreen();
  });
});

describe('a saved note', () => {
  test('is edited by its author', async () => {
    await renderPane({ records: { notes: [buildNote({ accountId: account.id })] } });
    await pressButton('Note actions');
    await pressButton('Edit note');
    await typeText('Note', 'Wants the display in April.');

    await pressButton('Save note');

    expect(await screen.findByText('Wants the display in April.')).toBeOnTheScreen();
  });

  test('has no actions for another user', async () => {
    const note = buildNote({ accountId: account.id, userId: 'another-rep' });

    await renderPane({ records: { notes: [note] } });

    expect(screen.getByText(note.text)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Note actions' })).toBeNull();
  });
});

describe('Activity', () => {
  const recentNote = buildNote({ accountId: account.id, text: 'Recent text' });
  const oldNote = buildNote({
    accountId: account.id,
    text: 'Old text',
    createdAt: '2024-03-01T12:00:00Z',
  });

  test('adds older notes from the server to those of the replica, each once', async () => {
    await renderPane({
      records: { notes: [recentNote] },
      handlers: createActivityHandlers(createPageHandler([recentNote, oldNote])),
    });

    await openActivity();

    await screen.findByText('Old text');
    expect(screen.getAllByText(/ text$/).map(text => text.props.children)).toEqual([
      'Recent text',
      'Old text',
    ]);
  });

  test('"Load more" fetches the next page', async () => {
    const listNotes: Handler = ({ params }) => ({
      body:
        params.cursor === 'page-2'
          ? { items: [oldNote], nextCursor: null }
          : { items: [recentNote], nextCursor: 'page-2' },
    });
    await renderPane({ handlers: createActivityHandlers(listNotes) });
    await openActivity();

    await pressButton('Load more');

    expect(await screen.findByText('Old text')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Load more' })).toBeNull();
  });

  test('"Load more" shows the rows beyond the first 30', async () => {
    const notes = Array.from({ length: 30 }, () => buildNote({ accountId: account.id }));
    await renderPane({ handlers: createActivityHandlers(createPageHandler([...notes, oldNote])) });
    await openActivity();
    await screen.findByText('Load more');
    expect(screen.queryByText('Old text')).toBeNull();

    await fireEventAsync.press(screen.getByText('Load more'));

    expect(screen.getByText('Old text')).toBeOnTheScreen();
  });

  test('does not restore a deleted note from the fetched history', async () => {
    await renderPane({ handlers: createActivityHandlers(createPageHandler([oldNote])) });
    await openActivity();
    await pressButton('Note actions');
    await pressButton('Delete note');

    await pressButton('Delete');

    expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
  });
});
