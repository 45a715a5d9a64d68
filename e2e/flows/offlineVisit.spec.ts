import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { executeSql, expect, getButton, signIn, test, waitForServiceWorker } from '../support';
import { createPitchbook } from '../support/documents';
import {
  addEvidencePhoto,
  createObjective,
  createSurvey,
  openTask,
  PHOTO_QUESTION,
  PRICE_QUESTION,
} from '../support/execution';
import { stack } from '../support/stack';

const NOTE_TEXT = 'Marta will take five cases of the rye.';
const MIN_PRESENTATION_MS = 1000;

async function presentPitchbook(page: Page) {
  await getButton(page, /^Pitchbook/).click();
  await getButton(page, /^Solano spring range/).click();
  await getButton(page, 'Present').click();
  const presentation = page.getByRole('dialog');
  await presentation.getByRole('button', { name: 'Next page' }).click();
  await expect(presentation.getByRole('img', { name: /Why it sells/ })).toBeVisible();
  await page.waitForTimeout(MIN_PRESENTATION_MS);
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
}

test('a whole visit made offline reaches the server once, after a restart', async ({
  page,
  context,
  org,
}) => {
  test.slow();
  const objective = await createObjective(org);
  const { questions } = await createSurvey(org, [PRICE_QUESTION, PHOTO_QUESTION]);
  const pitchbook = await createPitchbook(org);
  const account = await org.createAccount();
  await signIn(page, org.users.field, '/documents');
  await expect(page.getByRole('img', { name: /is saved for offline use/ })).toBeVisible();
  await waitForServiceWorker(page);
  await context.setOffline(true);

  await page.goto(`/accounts/${account.id}`);
  await getButton(page, 'Start visit').click();
  await openTask(page, 'Objectives');
  await addEvidencePhoto(page);
  await getButton(page, 'Mark done').click();
  await openTask(page, 'Surveys');
  await page.getByRole('textbox', { name: PRICE_QUESTION.text }).fill('29.99');
  await getButton(page, 'Next').click();
  await addEvidencePhoto(page);
  await getButton(page, 'Submit').click();
  await presentPitchbook(page);
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE_TEXT);
  await getButton(page, 'Check out').click();
  await getButton(page, 'Complete visit').click();
  await expect(getButton(page, 'Start visit')).toBeVisible();

  await page.close();
  const restartedPage = await context.newPage();
  await restartedPage.goto('/');
  const pendingBar = restartedPage.getByTestId('pending-bar').filter({ visible: true });
  await expect(pendingBar).toContainText('Offline — 7 changes pending');
  expect(await org.adminApi.list('/visits')).toEqual([]);
  await context.setOffline(false);

  for (const path of [
    '/objective-executions',
    '/survey-responses',
    '/presentation-logs',
    '/notes',
  ]) {
    await expect.poll(() => org.adminApi.list(path)).not.toEqual([]);
  }
  await expect.poll(() => org.adminApi.list('/visits?status=completed')).not.toEqual([]);
  const visits = await org.adminApi.list('/visits');
  expect(visits).toMatchObject([{ accountId: account.id, status: 'completed' }]);
  const visitId = visits[0].id;
  const photos = await executeSql(
    'SELECT id FROM evidence_photos WHERE org_id = $1 ORDER BY created_at',
    [org.orgId],
  );
  expect(photos).toHaveLength(2);
  expect(await org.adminApi.list('/objective-executions')).toMatchObject([
    { visitId, objectiveId: objective.id, status: 'done', photoId: photos[0].id },
  ]);
  expect(await org.adminApi.list('/survey-responses')).toMatchObject([
    { visitId, answers: { [questions[0].id]: 29.99, [questions[1].id]: photos[1].id } },
  ]);
  expect(await org.adminApi.list('/presentation-logs')).toMatchObject([
    { visitId, documentId: pitchbook.id },
  ]);
  expect(await org.adminApi.list('/notes')).toMatchObject([{ visitId, text: NOTE_TEXT }]);
  const fileNames = await readdir(join(stack.environment.MEDIA_DIRECTORY, org.orgId, 'photos'));
  expect(fileNames.filter(name => !name.includes('thumbnail'))).toHaveLength(2);
  await expect(pendingBar).toHaveCount(0);
});
