import type { Page } from '@playwright/test';
import moment from 'moment';
import { connectApi, expect, getButton, signIn } from '.';
import type { TestOrg } from './testOrg';

export const POSITION_QUESTION = {
  type: 'single_choice',
  text: 'Where is Solano Blanco on the shelf?',
  options: ['Eye level', 'Top shelf'],
  required: true,
};
export const PRICE_QUESTION = { type: 'number', text: 'What does it cost?', required: true };
export const PHOTO_QUESTION = { type: 'photo', text: 'Photograph the shelf', required: true };
export const COMMENT_QUESTION = { type: 'text', text: 'What did the buyer say?' };

export function createSurvey(org: TestOrg, questions: object[]) {
  return org.adminApi.post('/surveys', { title: 'Price check', questions });
}

/** Creates an objective that runs in every market. */
export function createObjective(org: TestOrg, fields: object = {}) {
  return org.adminApi.post('/objectives', {
    title: 'Build a floor display',
    evidence: 'photo',
    startDate: moment().subtract(7, 'days').format('YYYY-MM-DD'),
    endDate: moment().add(30, 'days').format('YYYY-MM-DD'),
    ...fields,
  });
}

/** Opens the row of the visit or call screen that starts with `title`. */
export function openTask(page: Page, title: 'Objectives' | 'Surveys') {
  return getButton(page, new RegExp(`^${title} `)).click();
}

export async function addEvidencePhoto(page: Page) {
  await getButton(page, 'Add a photo').click();
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Retake')).toBeVisible();
}

/** Logs a call with a new account and opens it as the inside rep. */
export async function openNewCall(page: Page, org: TestOrg) {
  const account = await org.createAccount();
  const repApi = await connectApi(org.users.inside);
  const call = await repApi.post('/phone-calls', { accountId: account.id, outcome: 'connected' });
  await signIn(page, org.users.inside, `/calls/${call.id}`);
  return { call, repApi };
}
