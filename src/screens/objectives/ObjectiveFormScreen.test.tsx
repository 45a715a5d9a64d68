import { screen, userEvent } from '@testing-library/react-native';

import { createErrorReply, type Handler } from '../../../dev/standIns/api/messages';
import { buildObjective } from '../../../testing/execution';
import { renderApp } from '../../../testing/renderApp';

const pressSave = () => userEvent.press(screen.getByRole('button', { name: 'Save' }));

async function saveNewObjective(createObjective: Handler) {
  const session = await renderApp({
    path: 'objectives/form',
    user: { role: 'executive' },
    handlers: { 'POST /objectives': createObjective },
  });
  await userEvent.paste(await screen.findByLabelText('Title'), 'Book a tasting');
  await pressSave();
  return session;
}

test('saving returns to the list', async () => {
  await saveNewObjective(() => ({ status: 201, body: buildObjective() }));

  expect(await screen.findByRole('radio', { name: 'Running' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('a retry after a server error sends the same id', async () => {
  const { api } = await saveNewObjective(() => createErrorReply(500, 'internal_error'));
  await screen.findByText(/^Something went wrong/);

  await pressSave();

  const [firstRequest, secondRequest] = api.getRequests('POST /objectives');
  expect(secondRequest.body).toEqual(firstRequest.body);
});
