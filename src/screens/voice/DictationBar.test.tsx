import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorReply, type Handler } from '../../../dev/standIns/api/messages';
import { createFakePlatform } from '../../../testing/fakePlatform';
import { buildAccount } from '../../../testing/records';
import { renderScreen } from '../../../testing/renderScreen';
import { NoteEditor } from '../notes/NoteEditor';

const target = { accountId: buildAccount().id, visitId: null };

function renderEditor(transcribe?: Handler) {
  const platform = createFakePlatform();
  platform.state.isDictationAvailable = transcribe === undefined;
  const handlers = transcribe && { 'POST /transcribe': transcribe };
  return renderScreen(<NoteEditor target={target} />, { platform, handlers });
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function recordSpeech() {
  await pressButton('Dictate');
  await pressButton('Stop dictating');
}

it('asks for the microphone on the first press', async () => {
  const { platform } = await renderEditor();

  await pressButton('Dictate');

  expect(await screen.findByText('Listening…')).toBeOnTheScreen();
  expect(platform.state.permissions.microphone.promptCount).toBe(1);
});

it('hides the button once the permission is denied', async () => {
  const { platform } = await renderEditor();
  platform.state.permissions.microphone.promptResult = 'denied';

  await pressButton('Dictate');

  expect(screen.queryByRole('button', { name: 'Dictate' })).toBeNull();
});

it('says why the button went when the prompt is refused', async () => {
  const { platform } = await renderEditor();
  platform.state.permissions.microphone.promptResult = 'denied';

  await pressButton('Dictate');

  expect(await screen.findByText(/^The microphone is not available/)).toBeOnTheScreen();
});

it('appends two sentences with a pause between them to the existing text', async () => {
  const { platform } = await renderEditor();
  await userEvent.paste(screen.getByLabelText('Note'), 'Met Marta.');
  await pressButton('Dictate');

  await act(async () => platform.state.dictationListener?.onUtterance('She wants five cases.'));
  await act(async () => platform.state.dictationListener?.onUtterance('Deliver on Friday.'));

  expect(screen.getByLabelText('Note')).toHaveDisplayValue(
    'Met Marta. She wants five cases. Deliver on Friday.',
  );
});

it('stops listening when the note closes', async () => {
  const { platform } = await renderEditor();
  await pressButton('Dictate');

  await screen.unmountAsync();

  expect(platform.state.dictationListener).toBeNull();
});

it('transcribes on the server when the device cannot', async () => {
  await renderEditor(() => ({ body: { text: 'Five cases of Solano.' } }));

  await recordSpeech();

  await waitFor(() =>
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Five cases of Solano.'),
  );
});

it("records instead when the device's recogniser fails before any speech", async () => {
  const { platform } = await renderEditor();
  const startRecording = jest.spyOn(platform.microphone, 'startRecording');
  await pressButton('Dictate');

  await act(async () => platform.state.dictationListener?.onError());

  expect(startRecording).toHaveBeenCalled();
});

it('discards the audio and asks for typing when transcription fails', async () => {
  const { platform } = await renderEditor(() => createErrorReply(422, 'low_confidence'));

  await recordSpeech();

  expect(await screen.findByText(/Type your note instead/)).toBeOnTheScreen();
  expect(platform.files.temporaryUris.size).toBe(0);
});

it('does not start a recording that it could not send', async () => {
  const { setOnline } = await renderEditor(jest.fn());
  await act(async () => setOnline(false));

  await pressButton('Dictate');

  expect(await screen.findByText(/Dictation needs a connection/)).toBeOnTheScreen();
});
