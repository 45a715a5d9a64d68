import { act, screen, userEvent } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { createFakePlatform } from '../../../testing/fakePlatform';
import { buildAccount, buildDocument, buildVisit } from '../../../testing/records';
import { renderScreen } from '../../../testing/renderScreen';
import type { TestSetup } from '../../../testing/testSession';
import type { ScreenProps } from '../../navigation';
import { DownloadError } from '../../platform';
import { DocumentViewerScreen } from './DocumentViewerScreen';

const document = buildDocument();
const account = buildAccount();
const visit = buildVisit({ accountId: account.id });

function renderViewer({ records, ...setup }: TestSetup = {}) {
  const props = { route: { params: { documentId: document.id } } } as ScreenProps<'DocumentViewer'>;
  return renderScreen(<DocumentViewerScreen {...props} />, {
    ...setup,
    records: { documents: [document], accounts: [account], visits: [visit], ...records },
  });
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

function advanceClock(seconds: number) {
  const now = Date.now();
  jest.spyOn(Date, 'now').mockReturnValue(now + seconds * 1000);
}

async function setAppState(status: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(status)));
}

function describeLog(seconds: number) {
  return {
    args: { presentationLogCreate: { documentId: document.id, visitId: visit.id, seconds } },
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime());
});

it('logs the seconds of a presentation to the open visit', async () => {
  const { getQueuedRequests } = await renderViewer();

  await pressButton('Present');
  advanceClock(95);
  await pressButton('Close');

  expect(getQueuedRequests()).toMatchObject([describeLog(95)]);
});

it('does not count time in the background', async () => {
  const { getQueuedRequests } = await renderViewer();

  await pressButton('Present');
  advanceClock(20);
  await setAppState('background');
  advanceClock(300);
  await setAppState('active');
  advanceClock(10);
  await pressButton('Close');

  expect(getQueuedRequests()).toMatchObject([describeLog(20), describeLog(10)]);
});

it('logs nothing without an open visit', async () => {
  const { getQueuedRequests } = await renderViewer({ records: { visits: [] } });

  await pressButton('Present');
  advanceClock(95);
  await pressButton('Close');

  expect(getQueuedRequests()).toEqual([]);
});

it('allows rotation only while presenting', async () => {
  const { platform } = await renderViewer();

  await pressButton('Present');
  expect(platform.state.orientationMode).toBe('unlocked');

  await pressButton('Close');
  expect(platform.state.orientationMode).toBe('default');
});

it('starts the presentation on the current page', async () => {
  await renderViewer();

  await pressButton('Next page');
  await pressButton('Present');

  expect(screen.getByTestId('pdf')).toHaveTextContent('PDF page 2');
});

it('downloads again after a failure', async () => {
  const platform = createFakePlatform();
  jest.spyOn(platform.files, 'downloadFile').mockRejectedValueOnce(new DownloadError(500));
  await renderViewer({ platform });

  await pressButton('Try again');

  expect(await screen.findByTestId('pdf')).toBeOnTheScreen();
});

it('explains that a deleted document is not available', async () => {
  await renderViewer({ records: { documents: [{ ...document, archived: true }] } });

  expect(screen.getByText('Document not available')).toBeOnTheScreen();
});
