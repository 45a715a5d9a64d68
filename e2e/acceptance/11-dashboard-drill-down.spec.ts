import { expect, getButton, signIn, test } from '../support';
import { createAccountWithSales, getDashboardCard, getDashboardFrame } from '../support/dashboards';

const LANDSCAPE = { width: 844, height: 390 };
const SCREEN_MARGIN = 16;

test('a drill-down into one market stays applied and fills the landscape width', async ({
  page,
  org,
}) => {
  const [market, otherMarket] = org.markets;
  await createAccountWithSales(org, { name: 'First', marketId: market.id }, 120);
  await createAccountWithSales(org, { name: 'Second', marketId: otherMarket.id }, 250);
  await signIn(page, org.users.executive);
  await page.getByRole('tab', { name: 'Dashboards' }).click();
  const frame = getDashboardFrame(page);
  const cases = getDashboardCard(page, 'Cases (9 L)');
  await expect(cases).toContainText('370');

  await frame.getByRole('button', { name: market.name }).click();
  await page.setViewportSize(LANDSCAPE);

  await expect(cases).toContainText('120');
  await expect(frame.getByRole('navigation')).toContainText(market.name);
  await expect(getButton(page, market.name)).toHaveAttribute('aria-pressed', 'true');
  await expect
    .poll(() => getDashboardCard(page, 'By distributor').boundingBox())
    .toMatchObject({ x: SCREEN_MARGIN, width: LANDSCAPE.width - 2 * SCREEN_MARGIN });
});
