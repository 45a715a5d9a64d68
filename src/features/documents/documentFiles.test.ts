import { buildDocument, USER_ID } from '../../../testing/records';
import { startTestSession } from '../../../testing/testSession';
import { pullChanges } from '../../sync/pullChanges';
import { syncDocumentFiles } from './documentFiles';

const pitchbook = buildDocument();
const records = { documents: [pitchbook, buildDocument({ kind: 'sell_sheet' })] };
const DIRECTORY = `${USER_ID}/documents`;

it("downloads a field rep's pitchbooks and no other documents", async () => {
  const { store, platform } = await startTestSession({ records });

  await store.dispatch(syncDocumentFiles());

  expect(await platform.files.listKeys(DIRECTORY)).toEqual([
    `${DIRECTORY}/${pitchbook.id}-thumbnail.jpg`,
    `${DIRECTORY}/${pitchbook.id}.pdf`,
  ]);
});

it('does not download a stored pitchbook again', async () => {
  const { store, platform } = await startTestSession({ records });
  await store.dispatch(syncDocumentFiles());
  const downloadFile = jest.spyOn(platform.files, 'downloadFile');

  await store.dispatch(syncDocumentFiles());

  expect(downloadFile).not.toHaveBeenCalled();
});

it('deletes the files of a deleted document', async () => {
  const { store, platform, api } = await startTestSession({ records });
  await store.dispatch(syncDocumentFiles());
  api.feed.putRecords({ documents: [{ ...pitchbook, archived: true }] });
  await store.dispatch(pullChanges());

  await store.dispatch(syncDocumentFiles());

  expect(await platform.files.listKeys(DIRECTORY)).toEqual([]);
});
