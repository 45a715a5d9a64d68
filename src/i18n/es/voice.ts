import type { voice as english } from '../en/voice';

export const voice: typeof english = {
  start: 'Dictar',
  stop: 'Dejar de dictar',
  hint: 'Escribe o toca el micrófono para dictar',
  listening: 'Escuchando…',
  stopHint: 'Toca detener cuando termines',
  transcribing: 'Convirtiendo tus palabras en texto…',
  denied: 'El micrófono no está disponible. Escribe tu nota.',
  failures: {
    noSpeech: 'No escuchamos nada. Escribe tu nota.',
    offline: 'En este dispositivo el dictado necesita conexión. Escribe tu nota.',
    language: 'En este dispositivo el dictado solo funciona en inglés. Escribe tu nota.',
    other: 'No pudimos convertirlo en texto. Escribe tu nota.',
  },
};
