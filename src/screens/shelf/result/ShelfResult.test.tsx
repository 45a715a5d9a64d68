import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../../../testing/renderScreen';
import {
  buildRun,
  buildShelfPhoto,
  competitor,
  heron,
  ourSupplier,
  solano,
} from '../../../../testing/shelves';
import type { ShelfPhoto } from '../../../features/shelf/types';
import { useRecords } from '../../../hooks';
import { ShelfResult } from './ShelfResult';

const detections = [
  buildRun(0, 4, solano),
  buildRun(1, 3, heron),
  buildRun(2, 1),
  buildRun(3, 2, undefined, { lookAlikeGroup: 2 }),
];

function ReplicatedResult() {
  return <ShelfResult photo={useRecords('shelfPhotos')[0]} />;
}

function renderResult(fields: Partial<ShelfPhoto> = {}) {
  const photo = buildShelfPhoto({ detections, ...fields });
  return renderScreen(<ReplicatedResult />, {
    records: {
      shelfPhotos: [photo],
      products: [solano, heron],
      suppliers: [ourSupplier, competitor],
    },
    handlers: {
      'GET /photos': () => ({ body: { items: [], nextCursor: null } }),
      'GET /photos/:id': () => ({ body: photo }),
    },
  });
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

it('recalculates the shares before saving', async () => {
  await renderResult();

  await pressButton('Increase Solano facings');
  await pressButton('Increase Solano facings');

  expect(screen.getByTestId('our-share')).toHaveTextContent(/50%6 of 12 facings/);
  expect(screen.getByTestId('brand-Blue Heron')).toHaveTextContent(/25% · competitor/);
});

it('queues only the changed detection', async () => {
  const { getQueuedRequests } = await renderResult();

  await pressButton('Decrease Blue Heron facings');
  await pressButton('Save counts');

  await screen.findByText('Counts saved');
  expect(getQueuedRequests()).toMatchObject([
    { args: { shelfPhotoCorrection: { detections: [{ id: 'run-1', facings: 2 }] } } },
  ]);
});

it('offers the look-alikes of a named box', async () => {
  await renderResult();

  await pressButton(/^Unknown brand/);
  await pressButton('Name');
  await pressButton(/Solano Blanco/);
  await pressButton('Name 2 facings');

  expect(screen.getByTestId('our-share')).toHaveTextContent(/7 of 10 facings/);
});

it('removes false facings from the total', async () => {
  await renderResult();

  await pressButton(/^Blue Heron/);
  await userEvent.press(screen.getByRole('checkbox', { name: 'Facing 1' }));
  await pressButton('Not a product');

  expect(screen.getByTestId('our-share')).toHaveTextContent(/4 of 8 facings/);
});

it('takes typed counts when the analysis failed', async () => {
  await renderResult({ status: 'failed', detections: [] });

  await pressButton('Add a brand');
  await pressButton(/Solano Blanco/);
  await userEvent.clear(screen.getByLabelText('Facings'));
  await userEvent.type(screen.getByLabelText('Facings'), '12');
  await pressButton('Add');

  expect(await screen.findByTestId('our-share')).toHaveTextContent(/12 of 12 facings/);
});

it('retries a failed analysis', async () => {
  const { getQueuedRequests } = await renderResult({ status: 'failed', detections: [] });

  await pressButton('Try again');

  await screen.findByText('Counting facings');
  expect(getQueuedRequests()).toMatchObject([{ endpoint: 'restartPhotoAnalysis' }]);
});

it("shows a colleague's photo without controls", async () => {
  await renderResult({ userId: 'colleague' });

  expect(screen.getByTestId('brand-Solano')).toHaveTextContent(/4 facings/);
  expect(screen.queryByRole('button', { name: 'Increase Solano facings' })).toBeNull();
});

it('opens the uncertain facings from their count', async () => {
  await renderResult();

  await pressButton('3 to check');

  expect(await screen.findAllByRole('checkbox')).toHaveLength(3);
});
