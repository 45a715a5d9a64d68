import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorReply } from '../../../dev/standIns/api/messages';
import { buildImportJob, buildImportSettings, FILE_PROFILE } from '../../../testing/imports';
import { pressAndroidBack, testOnAndroid } from '../../../testing/pressAndroidBack';
import { pressButton } from '../../../testing/pressButton';
import { renderScreen } from '../../../testing/renderScreen';
import { DownloadError } from '../../platform';
import { ExportSheet } from './ExportSheet';
import { UploadSheet } from './history/UploadSheet';
import { ImportWizard } from './wizard/ImportWizard';

const PREVIEW_ROUTE = 'POST /imports/:id/preview';

function renderWizard(savedSettings = buildImportSettings(), job = buildImportJob()) {
  return renderScreen(
    <ImportWizard job={job} profile={FILE_PROFILE} savedSettings={savedSettings} />,
    { user: { isAdmin: true }, handlers: { [PREVIEW_ROUTE]: () => ({ body: job }) } },
  );
}

async function renderUploadSheet(sizeBytes: number) {
  const session = await renderScreen(
    <UploadSheet
      kind="sales"
      onKindChange={jest.fn()}
      onClose={jest.fn()}
      onUploaded={jest.fn()}
    />,
  );
  const { documentPicker, files } = session.platform;
  const file = { ...files.createTemporaryFile('sales.csv'), sizeBytes };
  jest.spyOn(documentPicker, 'pickDocument').mockResolvedValue(file);
  return session;
}

function renderExportSheet() {
  return renderScreen(
    <ExportSheet isOpen onClose={jest.fn()} title="Export" url="/x" params={{}} fileStem="sales" />,
  );
}

test('a required field without a column blocks the next step', async () => {
  await renderWizard(buildImportSettings({ columnFields: [null, null] }));

  expect(screen.getByText('• Name')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('a changed column is sent with the preview', async () => {
  const { api } = await renderWizard();

  await pressButton('Where: Do not import');
  await userEvent.press(screen.getByRole('radio', { name: 'Address' }));
  await pressButton('Next');
  await pressButton('Preview');

  await waitFor(() =>
    expect(api.getRequests(PREVIEW_ROUTE)[0].body.columnFields).toEqual(['name', 'address']),
  );
});

testOnAndroid("Android's back action returns to the previous step", async () => {
  await renderWizard();
  await pressButton('Next');

  await pressAndroidBack();

  expect(screen.getByText(/^Step 1 of 3/)).toBeOnTheScreen();
});

test('a missing market is marked and nothing is sent', async () => {
  const settings = buildImportSettings();
  settings.defaults.marketId = null;
  const { api } = await renderWizard(settings);

  await pressButton('Next');
  await pressButton('Preview');

  expect(screen.getByText('This is required.')).toBeOnTheScreen();
  expect(api.getRequests(PREVIEW_ROUTE)).toEqual([]);
});

test('a failed import shows its cause beside the settings', async () => {
  const problem = {
    code: 'import_interrupted',
    message: '',
    rowNumber: null,
    question: null,
    example: null,
  };

  await renderWizard(buildImportSettings(), buildImportJob({ status: 'failed', problem }));

  expect(screen.getByText(/^The server stopped/)).toBeOnTheScreen();
});

test('a file above the size limit is not uploaded', async () => {
  const { api } = await renderUploadSheet(251 * 1024 * 1024);

  await pressButton('Choose a file');

  expect(await screen.findByText(/more than 250 MB/)).toBeOnTheScreen();
  expect(api.getRequests('POST /imports')).toEqual([]);
});

test('a refused upload shows the reason', async () => {
  const { api } = await renderUploadSheet(1000);
  api.on('POST /imports', () => createErrorReply(413, 'import_too_many_rows'));

  await pressButton('Choose a file');

  expect(await screen.findByText(/more than 1 million rows/)).toBeOnTheScreen();
});

test('an export is handed to the save dialog and leaves no copy', async () => {
  const { files } = (await renderExportSheet()).platform;

  await pressButton('Download');

  await waitFor(() => expect(files.savedFileNames).toEqual([expect.stringMatching(/\.xlsx$/)]));
  expect(files.storedFiles.size).toBe(0);
});

test('an export past the row limit says what to do', async () => {
  const { files } = (await renderExportSheet()).platform;
  jest.spyOn(files, 'downloadFile').mockRejectedValue(new DownloadError(422));

  await pressButton('Download');

  expect(await screen.findByText(/Choose CSV or narrow the filters/)).toBeOnTheScreen();
});
