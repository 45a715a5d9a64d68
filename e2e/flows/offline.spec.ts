import type { Page } from '@playwright/test';
import { addNote, expect, getButton, signIn, test, waitForServiceWorker } from '../support';

const getPendingBar = (page: Page) => page.getByTestId('pending-bar').filter({ visible: true });

test('the app starts without a connection, with its records and its queue', async ({
  page,
  context,
  org,
}) => {
  const account = await org.createAccount();
  await signIn(page, org.users.field, `/accounts/${account.id}`);
  await waitForServiceWorker(page);
  await context.setOffline(true);
  await addNote(page, 'Written in the cellar');
  await page.close();

  const newPage = await context.newPage();
  await newPage.goto(`/accounts/${account.id}`);

  await expect(newPage.getByRole('heading', { name: account.name })).toBeVisible();
  await expect(getPendingBar(newPage)).toContainText('Offline — 1 change pending');
  await context.setOffline(false);
  await expect.poll(() => org.adminApi.list(`/notes?accountId=${account.id}`)).toHaveLength(1);
});

test('two tabs share one queue and send each write once', async ({ page, context, org }) => {
  const account = await org.createAccount();
  await signIn(page, org.users.field, `/accounts/${account.id}`);
  const otherTab = await context.newPage();
  await otherTab.goto(`/accounts/${account.id}`);
  await expect(otherTab.getByRole('heading', { name: account.name })).toBeVisible();
  const createdStatuses: number[] = [];
  context.on('response', response => {
    if (response.request().method() === 'POST' && response.url().endsWith('/notes')) {
      createdStatuses.push(response.status());
    }
  });
  await context.setOffline(true);

  await addNote(page, 'From the first tab');
  await addNote(otherTab, 'From the second tab');
  await expect(getPendingBar(page)).toContainText('2 changes pending');
  await expect(getPendingBar(otherTab)).toContainText('2 changes pending');
  await context.setOffline(false);

  await expect.poll(() => org.adminApi.list(`/notes?accountId=${account.id}`)).toHaveLength(2);
  await expect(getPendingBar(otherTab)).toBeHidden();
  expect(createdStatuses).toEqual([201, 201]);
});

test('work in a lost market waits for attention and syncs once access is restored', async ({
  page,
  context,
  org,
}) => {
  const account = await org.createAccount();
  const setMarket = ({ id }: { id: string }) =>
    org.adminApi.patch(`/users/${org.users.field.id}`, { marketIds: [id] });
  await signIn(page, org.users.field, `/accounts/${account.id}`);
  await context.setOffline(true);
  await addNote(page, 'Written before the change');
  await setMarket(org.markets[1]);

  await context.setOffline(false);
  await getPendingBar(page).getByText('1 change needs attention').click();
  await expect(page.getByTestId('attention-item')).toContainText('Written before the change');
  await setMarket(org.markets[0]);
  await getButton(page, 'Retry').click();

  await expect.poll(() => org.adminApi.list(`/notes?accountId=${account.id}`)).toHaveLength(1);
});

test("a colleague's edit appears without a reload", async ({ page, org }) => {
  const account = await org.createAccount();
  await signIn(page, org.users.field, `/accounts/${account.id}`);

  await org.adminApi.patch(`/accounts/${account.id}`, { name: 'Renamed by a colleague' });

  await expect(page.getByRole('heading', { name: 'Renamed by a colleague' })).toBeVisible();
});
