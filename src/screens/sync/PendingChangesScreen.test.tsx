import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildAccount, buildNote } from '../../../testing/records';
import { renderScreen } from '../../../testing/renderScreen';
import {
  buildCreateAccountWrite,
  buildCreateNoteWrite,
  installWriteHandlers,
  INVALID_TEXT,
} from '../../../testing/writes';
import { Button } from '../../components';
import { enqueueWrite, saveDraft, type Write } from '../../sync';
import { useSignOut } from '../auth/useSignOut';
import { PendingChangesScreen } from './PendingChangesScreen';

const account = buildAccount();

async function renderWithWrites(writes: Write[], element = <PendingChangesScreen />) {
  const session = await renderScreen(element, { records: { accounts: [account] } });
  installWriteHandlers(session.api);
  for (const write of writes) {
    await act(() => session.store.dispatch(enqueueWrite(write)));
  }
  return { ...session, getServerNotes: () => session.api.feed.getRecords('notes') };
}

function renderDuplicateWithNote() {
  const duplicate = buildAccount();
  const note = buildNote({ accountId: duplicate.id });
  return renderWithWrites([buildCreateAccountWrite(duplicate), buildCreateNoteWrite(note)]);
}

test('a pending change shows its account and its text', async () => {
  const { store, setOnline } = await renderWithWrites([]);
  const note = buildNote({ accountId: account.id });

  await act(async () => {
    setOnline(false);
    await store.dispatch(enqueueWrite(buildCreateNoteWrite(note)));
  });

  expect(screen.getByText(account.name)).toBeOnTheScreen();
  expect(screen.getByText(note.text)).toBeOnTheScreen();
});

test('an edited change is sent again with the new text', async () => {
  const { getServerNotes } = await renderWithWrites([
    buildCreateNoteWrite(buildNote({ text: INVALID_TEXT })),
  ]);

  await userEvent.press(await screen.findByRole('button', { name: 'Edit' }));
  await userEvent.paste(screen.getByLabelText('Text'), 'corrected');
  await userEvent.press(screen.getByRole('button', { name: 'Save and retry' }));

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  expect(getServerNotes()).toMatchObject([{ text: 'corrected' }]);
});

test('a duplicate account resolves to the existing one, which gets its note', async () => {
  const { getServerNotes } = await renderDuplicateWithNote();

  await userEvent.press(await screen.findByText(`Use the existing ${account.name}`));

  await waitFor(() => expect(getServerNotes()).toMatchObject([{ accountId: account.id }]));
});

test('resolving a duplicate moves its drafts to the existing account', async () => {
  const duplicate = buildAccount();
  const { store } = await renderWithWrites([buildCreateAccountWrite(duplicate)]);
  await act(() => store.dispatch(saveDraft(`note/${duplicate.id}`, 'draft')));

  await userEvent.press(await screen.findByText(`Use the existing ${account.name}`));

  expect(store.getState().sync.drafts).toEqual({ [`note/${account.id}`]: 'draft' });
});

test('discarding a creation warns of its dependents and removes them', async () => {
  const { getQueuedRequests } = await renderDuplicateWithNote();

  await userEvent.press(await screen.findByRole('button', { name: 'Discard' }));
  expect(screen.getByText(/1 change that depends on it is discarded too/)).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Discard' }));

  expect(getQueuedRequests()).toEqual([]);
});

test('sign-out warns of work that has not synced', async () => {
  function SignOutButton() {
    return <Button label="Sign out" onPress={useSignOut()} />;
  }
  const write = buildCreateNoteWrite(buildNote({ text: INVALID_TEXT }));
  const { controller } = await renderWithWrites([write], <SignOutButton />);

  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(screen.getByText('1 change has not synced')).toBeOnTheScreen();
  expect(controller.getState().status).toBe('signedIn');
});
