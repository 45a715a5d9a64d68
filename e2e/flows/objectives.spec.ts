import { readFile } from 'node:fs/promises';
import { connectApi, expect, getButton, signIn, test } from '../support';
import {
  createObjective,
  createSurvey,
  openNewCall,
  openTask,
  POSITION_QUESTION,
} from '../support/execution';

test('an executive creates an objective with a target', async ({ page, org }) => {
  await org.createAccount();
  await signIn(page, org.users.executive, '/objectives');
  await getButton(page, 'New objective').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Reach four facings');
  await page.getByRole('radio', { name: 'Number' }).click();
  await page.getByRole('textbox', { name: 'Target' }).fill('4');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Reach four facings.*Target 4.*0 of 1 account/)).toBeVisible();
});

test('an executive deletes an objective without results', async ({ page, org }) => {
  const { id } = await createObjective(org);
  await signIn(page, org.users.executive, `/objectives/${id}`);
  await getButton(page, 'Edit objective').click();
  await getButton(page, 'Delete objective').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No objectives are running')).toBeVisible();
});

test('an inside rep records an objective and a survey on a call', async ({ page, org }) => {
  await createObjective(org, { evidence: 'yes_no' });
  await createSurvey(org, [POSITION_QUESTION]);
  const { call, repApi } = await openNewCall(page, org);

  await openTask(page, 'Objectives');
  await page.getByRole('radio', { name: 'Yes' }).click();
  await getButton(page, 'Mark done').click();
  await openTask(page, 'Surveys');
  await page.getByRole('radio', { name: 'Top shelf' }).click();
  await getButton(page, 'Submit').click();

  for (const path of ['/objective-executions', '/survey-responses']) {
    await expect.poll(() => repApi.list(path)).toMatchObject([{ callId: call.id, visitId: null }]);
  }
});

test('a manager’s open review shows a failure and its reason as it syncs', async ({
  page,
  org,
}) => {
  const objective = await createObjective(org);
  const { id: accountId } = await org.createAccount();
  await signIn(page, org.users.executive, `/objectives/${objective.id}`);
  await expect(getButton(page, 'Open 1')).toBeVisible();

  const repApi = await connectApi(org.users.field);
  const visit = await repApi.post('/visits', { accountId, checkInAt: new Date().toISOString() });
  await repApi.post('/objective-executions', {
    objectiveId: objective.id,
    accountId,
    visitId: visit.id,
    status: 'failed',
    reason: 'No space until the reset',
  });

  await expect(page.getByText('No space until the reset')).toBeVisible();
});

test('a manager narrows the team’s visits to flagged ones and exports them', async ({
  page,
  org,
}) => {
  const { lat, lng } = org.markets[0];
  const repApi = await connectApi(org.users.field);
  for (const [name, checkInLat] of [
    ['Near Market', lat],
    ['Far Tavern', lat + 0.009],
  ]) {
    const { id: accountId } = await org.createAccount({ name });
    const checkInAt = new Date().toISOString();
    await repApi.post('/visits', { accountId, checkInAt, checkInLat, checkInLng: lng });
  }
  await signIn(page, org.users.executive, '/team-visits');
  await expect(page.getByText('Near Market')).toBeVisible();

  await getButton(page, 'Flagged').click();

  await expect(page.getByText('Near Market')).toBeHidden();
  await expect(getButton(page, /Far Tavern.*Flagged · 0\.6 mi/)).toBeVisible();
  await getButton(page, 'Export visits').click();
  await page.getByRole('radio', { name: /CSV/ }).click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Download').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.match(/Near Market|Far Tavern/g)).toEqual(['Far Tavern']);
});
