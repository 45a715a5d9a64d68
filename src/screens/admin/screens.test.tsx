import { screen, userEvent } from '@testing-library/react-native';

import { createErrorReply } from '../../../dev/standIns/api/messages';
import { pressButton } from '../../../testing/pressButton';
import {
  buildAccount,
  buildMarket,
  buildProduct,
  buildSupplier,
  buildUser,
  MARKET_ID,
} from '../../../testing/records';
import { renderScreen } from '../../../testing/renderScreen';
import {
  DistributorsScreen,
  MarketsScreen,
  ProductsScreen,
  SettingsScreen,
  SuppliersScreen,
  UsersScreen,
} from './screens';

const user = { isAdmin: true };

const enterText = (label: string, text: string) =>
  userEvent.paste(screen.getByLabelText(label), text);

async function addDistributor(name: string) {
  await pressButton('Add distributor');
  await enterText('Name', name);
  await pressButton('Save');
}

test('a saved record appears in its list', async () => {
  const { api } = await renderScreen(<DistributorsScreen />, { user });
  api.on('POST /distributors', ({ body }) => {
    api.feed.putRecords({ distributors: [{ id: 'new', name: String(body.name), active: true }] });
    return { status: 201 };
  });

  await addDistributor('Prairie Beverage');

  expect(await screen.findByText('Prairie Beverage')).toBeOnTheScreen();
});

test('a refused name shows its reason and keeps the text', async () => {
  const reply = createErrorReply(409, 'duplicate_name', { fields: { name: 'duplicate_name' } });
  await renderScreen(<DistributorsScreen />, {
    user,
    handlers: { 'POST /distributors': () => reply },
  });

  await addDistributor('Prairie Beverage');

  expect(await screen.findByText('This name is already in use.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Prairie Beverage');
});

test('a save without a connection is reported and not queued', async () => {
  const { api, getQueuedRequests } = await renderScreen(<DistributorsScreen />, { user });
  api.isReachable = false;

  await addDistributor('Prairie Beverage');

  expect(await screen.findByText(/There is no connection/)).toBeOnTheScreen();
  expect(getQueuedRequests()).toEqual([]);
});

test('a rep cannot be invited without a market', async () => {
  await renderScreen(<UsersScreen />, {
    user,
    records: { markets: [buildMarket({ id: 'second' })] },
  });

  await pressButton('Invite user');
  await enterText('Name', 'Marta Ortiz');
  await enterText('E-mail', 'marta@example.com');
  await pressButton('Send invitation');

  expect(await screen.findByText(/Choose at least one market/)).toBeOnTheScreen();
});

test("an invitation starts with the org's only market", async () => {
  const { api } = await renderScreen(<UsersScreen />, { user });

  await pressButton('Invite user');
  await enterText('Name', 'Marta Ortiz');
  await enterText('E-mail', 'marta@example.com');
  await pressButton('Send invitation');

  expect(api.getRequests('POST /users')[0].body.marketIds).toEqual([MARKET_ID]);
});

test('editing a user sends only the changed fields', async () => {
  const rep = buildUser({ name: 'Marco Ruiz', email: 'marco@example.com' });
  const { api } = await renderScreen(<UsersScreen />, { user, records: { users: [rep] } });

  await userEvent.press(screen.getByText(rep.name));
  await userEvent.press(screen.getByRole('radio', { name: 'Inside sales' }));
  await pressButton('Save');

  expect(api.getRequests(`PATCH /users/${rep.id}`)[0].body).toEqual({ role: 'inside' });
});

test('a card is tagged only when its record is inactive', async () => {
  const suppliers = [
    buildSupplier({ name: 'Anvil' }),
    buildSupplier({ name: 'Heron', active: false }),
  ];

  await renderScreen(<SuppliersScreen />, { user, records: { suppliers } });

  expect(screen.getAllByText(/^(Active|Inactive)$/)).toEqual([screen.getByText('Inactive')]);
});

test('a bulk brand edit applies to every product that matches the search', async () => {
  const supplier = buildSupplier();
  const products = ['Añejo Solano', 'Anejo Solano 1 L', 'Old Anvil Rye'].map(name =>
    buildProduct({ name, brand: name, supplierId: supplier.id }),
  );
  const records = { suppliers: [supplier], products };
  const { api } = await renderScreen(<ProductsScreen />, { user, records });

  await enterText('Search name, brand or item code', 'solano anejo');
  await pressButton('Edit brands');
  await pressButton('Select all 2');
  await pressButton('Set brand (2)');
  await enterText('Brand', 'Solano');
  await pressButton('Save');

  expect(api.getRequests('POST /products/brand-assignments')[0].body).toEqual({
    brand: 'Solano',
    productIds: [products[0].id, products[1].id],
  });
});

test("a market's accounts without a rep are assigned to the chosen user", async () => {
  const rep = buildUser({ name: 'Marco Ruiz', email: 'marco@example.com' });
  const records = { users: [rep], accounts: [buildAccount({ ownerUserId: null })] };
  const { api } = await renderScreen(<MarketsScreen />, { user, records });

  await pressButton(/^Actions for/);
  await pressButton(/^Assign accounts/);
  await pressButton('New owner');
  await userEvent.press(screen.getByRole('radio', { name: /^Marco Ruiz/ }));
  await pressButton('Assign accounts');

  const [request] = api.getRequests(`POST /markets/${MARKET_ID}/account-assignments`);
  expect(request.body).toEqual({ toUserId: rep.id });
});

test('a supplier added from the product form becomes its supplier', async () => {
  const supplier = buildSupplier({ name: 'Anvil Distilling' });
  const { api } = await renderScreen(<ProductsScreen />, { user });
  api.on('POST /suppliers', () => {
    api.feed.putRecords({ suppliers: [supplier] });
    return { status: 201, body: supplier };
  });

  await pressButton('Add product');
  await pressButton('Add supplier');
  await enterText('Name', supplier.name);
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: `Supplier, ${supplier.name}` }),
  ).toBeOnTheScreen();
});

test('a new currency is saved to the org', async () => {
  const { api } = await renderScreen(<SettingsScreen />, { user });

  await pressButton(/^Currency/);
  await userEvent.press(screen.getByRole('radio', { name: 'Euro (EUR)' }));
  await pressButton('Save');

  expect(api.getRequests('PATCH /org')[0].body).toEqual({ currency: 'EUR' });
});

test.each([
  ['Session timeout (minutes)', '4', 'Enter a whole number from 5 to 480.'],
  ['Session timeout (minutes)', '481', 'Enter a whole number from 5 to 480.'],
  ['Minimum version', '9.0.0', 'This would block your own app. Update it first.'],
  ['Latest version', '0.9', 'The latest version cannot be below the minimum.'],
])('the setting %s refuses %s', async (label, text, expectedMessage) => {
  await renderScreen(<SettingsScreen />, { user });

  await enterText(label, text);
  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
