export const voice = {
  start: 'Dictate',
  stop: 'Stop dictating',
  hint: 'Type, or tap the microphone to dictate',
  listening: 'Listening…',
  stopHint: 'Tap stop when you have finished',
  transcribing: 'Turning your words into text…',
  denied: 'The microphone is not available. Type your note instead.',
  failures: {
    noSpeech: 'We did not hear anything. Type your note instead.',
    offline: 'Dictation needs a connection on this device. Type your note instead.',
    language: 'Dictation works only in English on this device. Type your note instead.',
    other: 'We could not turn that into text. Type your note instead.',
  },
};
