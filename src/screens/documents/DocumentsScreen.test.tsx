import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildDocument, buildSupplier } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';

const supplier = buildSupplier();
const sellSheet = buildDocument({ title: 'Rye prices', kind: 'sell_sheet' });
const records = {
  suppliers: [supplier],
  documents: [buildDocument({ title: 'Solano range', supplierId: supplier.id }), sellSheet],
};

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

it('filters by supplier', async () => {
  await renderApp({ path: 'documents', records });

  await pressButton(/All suppliers/);
  await userEvent.press(screen.getByRole('radio', { name: supplier.name }));

  expect(screen.getByText('Solano range')).toBeOnTheScreen();
  expect(screen.queryByText('Rye prices')).toBeNull();
});

it('saves a sell sheet for offline use on request', async () => {
  await renderApp({ path: 'documents', records });

  await pressButton('Save Rye prices for offline use');

  expect(await screen.findByLabelText('Rye prices is saved for offline use')).toBeOnTheScreen();
});

it('offers no upload to a rep', async () => {
  await renderApp({ path: 'documents' });

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upload a document' })).toBeNull();
});

describe('for an admin', () => {
  const user = { isAdmin: true };

  it('refuses a file over 100 MB before sending it', async () => {
    const { platform } = await renderApp({ path: 'documents/form', user });
    const file = platform.files.createTemporaryFile('deck.pdf');
    platform.state.pickedDocument = { ...file, sizeBytes: 101 * 1024 * 1024 };

    await pressButton(/Choose a file/);

    expect(await screen.findByText(/over 100 MB/)).toBeOnTheScreen();
  });

  it('sends only the changed fields of an edit', async () => {
    const path = `documents/form?documentId=${sellSheet.id}`;
    const { api } = await renderApp({ path, user, records });

    await userEvent.paste(await screen.findByLabelText('Title'), 'Rye prices for spring');
    await pressButton('Save');

    await waitFor(() => expect(api.getRequests('PATCH /documents/:id')).toHaveLength(1));
    expect(api.getRequests('PATCH /documents/:id')[0].body).toEqual({
      title: 'Rye prices for spring',
    });
  });

  it('deletes a document after confirmation', async () => {
    const handlers = { 'DELETE /documents/:id': () => ({ status: 204 }) };
    await renderApp({ path: `documents/${sellSheet.id}`, user, records, handlers });

    await pressButton('More actions');
    await pressButton('Delete');
    await screen.findByText('Delete Rye prices?');
    await pressButton('Delete');

    expect(await screen.findByText('Document deleted')).toBeOnTheScreen();
  });
});
