import { screen, userEvent } from '@testing-library/react-native';

import { buildMarket } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';

test('a rep sees the names of their markets', async () => {
  const market = buildMarket({ id: 'omaha', name: 'Omaha' });

  await renderApp({
    path: 'profile',
    user: { marketIds: [market.id] },
    records: { markets: [market] },
  });

  expect(await screen.findByText('Omaha')).toBeOnTheScreen();
});

test('an executive sees that they have every market', async () => {
  await renderApp({ path: 'profile', user: { role: 'executive' } });

  expect(await screen.findByText('All markets')).toBeOnTheScreen();
});

test('choosing Spanish translates the screen', async () => {
  await renderApp({ path: 'profile' });

  await userEvent.press(await screen.findByRole('radio', { name: 'Español' }));

  expect(await screen.findByText('Preferencias')).toBeOnTheScreen();
});
