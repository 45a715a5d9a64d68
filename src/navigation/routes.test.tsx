import { screen, waitFor } from '@testing-library/react-native';

import { buildObjective, buildSurvey } from '../../testing/execution';
import {
  buildAccount,
  buildContact,
  buildDocument,
  buildFollowUp,
  buildNote,
  buildNotification,
  buildPhoneCall,
  buildPlannedVisit,
  buildVisit,
} from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import { buildRun, buildShelfPhoto, ourSupplier, solano } from '../../testing/shelves';
import { en } from '../i18n/en';
import { toPlainDate } from '../utils/plainDates';
import { ROUTE_NAMES, ROUTES } from './routes';

const PARAMS: Record<string, string> = {
  accountId: 'account',
  callId: 'call',
  documentId: 'document',
  importId: 'import',
  objectiveId: 'objective',
  photoId: 'photo',
  surveyId: 'survey',
  visitId: 'visit',
};
const { accountId, visitId } = PARAMS;

const records = {
  accounts: [buildAccount({ id: accountId })],
  contacts: [buildContact({ accountId })],
  documents: [buildDocument({ id: PARAMS.documentId })],
  followUps: [buildFollowUp({ accountId })],
  notes: [buildNote({ accountId, visitId })],
  notifications: [buildNotification()],
  objectives: [buildObjective({ id: PARAMS.objectiveId })],
  phoneCalls: [buildPhoneCall({ id: PARAMS.callId, accountId })],
  plannedVisits: [buildPlannedVisit({ accountId, date: toPlainDate(Date.now()) })],
  products: [solano],
  shelfPhotos: [buildShelfPhoto({ id: PARAMS.photoId, detections: [buildRun(0, 3, solano)] })],
  suppliers: [ourSupplier],
  surveys: [buildSurvey({ id: PARAMS.surveyId })],
  visits: [buildVisit({ id: visitId, accountId })],
};

// Records come from the replica; sections that need the API render their error state.
test.each(ROUTE_NAMES)('the route %s renders without a crash', async name => {
  const path = ROUTES[name].path.replace(/:(\w+)/g, (_, param: string) => PARAMS[param]);

  await renderApp({ path: `${path}?visitId=${visitId}`, records, user: { isAdmin: true } });

  // The heading is empty until a lazy screen has loaded.
  await waitFor(() => expect(screen.getAllByRole('heading')[0]).toHaveTextContent(/\S/));
  expect(screen.queryByText(en.auth.crash.title)).toBeNull();
});
