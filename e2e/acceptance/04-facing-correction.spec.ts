import { expect, getButton, test } from '../support';
import { createSolano, openShelfCamera, pickSample, waitForResult } from '../support/shelf';

test('changing 4 facings to 6 recalculates the share and marks the detection corrected', async ({
  page,
  org,
}) => {
  await createSolano(org);
  await openShelfCamera(page, org);
  await pickSample(page, 'shelf-1');
  await waitForResult(page);

  await getButton(page, 'Increase Solano facings').click();
  await getButton(page, 'Increase Solano facings').click();

  await expect(page.getByTestId('our-share')).toContainText('26%6 of 23 facings');
  await expect(page.getByTestId('brand-Solano')).toContainText('Corrected');
  await getButton(page, 'Save counts').click();
  await expect
    .poll(async () => (await org.adminApi.list('/photos'))[0].detections)
    .toContainEqual(expect.objectContaining({ brand: 'Solano', facings: 6, corrected: true }));
});
