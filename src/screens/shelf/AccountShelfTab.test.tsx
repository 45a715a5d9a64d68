import { screen, userEvent } from '@testing-library/react-native';

import { buildAccount } from '../../../testing/records';
import { renderScreen } from '../../../testing/renderScreen';
import {
  buildRun,
  buildShelfPhoto,
  competitor,
  heron,
  ourSupplier,
  solano,
} from '../../../testing/shelves';
import type { ShelfPhoto } from '../../features/shelf/types';
import { AccountShelfTab } from './AccountShelfTab';

const account = buildAccount();

function buildPhoto(day: number, ourFacings: number, section: ShelfPhoto['section'] = 'spirits') {
  return buildShelfPhoto({
    accountId: account.id,
    visitId: `visit-${day}`,
    section,
    takenAt: `2027-01-0${day}T16:00:00Z`,
    detections: [buildRun(0, ourFacings, solano), buildRun(1, 10 - ourFacings, heron)],
  });
}

function renderTab(replicated: ShelfPhoto[], fetched: ShelfPhoto[] = []) {
  return renderScreen(<AccountShelfTab account={account} />, {
    records: {
      shelfPhotos: replicated,
      products: [solano, heron],
      suppliers: [ourSupplier, competitor],
    },
    handlers: { 'GET /photos': () => ({ body: { items: fetched, nextCursor: null } }) },
  });
}

it('compares the latest photo with one from outside the replica', async () => {
  await renderTab([buildPhoto(5, 6)], [buildPhoto(1, 4)]);

  expect(await screen.findByLabelText('Up 20 pts since the last visit')).toBeOnTheScreen();
});

it('shows one section at a time', async () => {
  await renderTab([buildPhoto(5, 6), buildPhoto(1, 2, 'wine')]);

  await userEvent.press(screen.getByRole('button', { name: 'Wine' }));

  expect(screen.getByTestId('our-share')).toHaveTextContent(/2 of 10 facings/);
});

it('says when the account has no photos', async () => {
  await renderTab([]);

  expect(await screen.findByText('No shelf photos yet')).toBeOnTheScreen();
});
