import { screen, userEvent } from '@testing-library/react-native';
import { defineBuilder } from '../../../testing/records';
import { renderScreen } from '../../../testing/renderScreen';
import type { SavedFilter } from '../../features/savedFilters/savedFilterWrites';
import { SavedFiltersChip } from './SavedFiltersChip';

const buildSavedFilter = defineBuilder('savedFilters', {
  kind: 'dashboard',
  name: 'Key accounts',
  criteria: { tier: 'A' },
});

async function openSheet(savedFilters: SavedFilter[], criteria: SavedFilter['criteria'] = {}) {
  const onApply = jest.fn();
  const session = await renderScreen(
    <SavedFiltersChip kind="dashboard" criteria={criteria} onApply={onApply} />,
    { records: { savedFilters } },
  );
  await userEvent.press(screen.getByRole('button', { name: 'Saved filters' }));
  return { ...session, onApply };
}

test('saves the current criteria under a name', async () => {
  const { getQueuedRequests } = await openSheet([], { tier: 'B' });

  await userEvent.type(screen.getByLabelText('Save current filters as'), 'Mid tier');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(getQueuedRequests()).toMatchObject([
    {
      args: { savedFilterCreate: { kind: 'dashboard', name: 'Mid tier', criteria: { tier: 'B' } } },
    },
  ]);
});

test('requires a name', async () => {
  await openSheet([], { tier: 'B' });

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('applies the criteria of a saved filter', async () => {
  const { onApply } = await openSheet([buildSavedFilter()]);

  await userEvent.press(screen.getByText('Key accounts'));

  expect(onApply).toHaveBeenCalledWith({ tier: 'A' });
});

test('does not list filters of another kind', async () => {
  await openSheet([buildSavedFilter({ kind: 'accounts' })]);

  expect(screen.getByText('No saved filters')).toBeOnTheScreen();
});

test('undo restores a deleted filter', async () => {
  await openSheet([buildSavedFilter()]);
  await userEvent.press(screen.getByRole('button', { name: 'Delete Key accounts' }));
  expect(screen.queryByText('Key accounts')).toBeNull();

  await userEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('Key accounts')).toBeOnTheScreen();
});
