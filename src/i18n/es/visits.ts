import type { visits as english } from '../en/visits';

export const visits: typeof english = {
  title: 'Visita',
  start: 'Iniciar visita',
  resume: 'Seguir visita',
  status: { open: 'En curso', completed: 'Completada', abandoned: 'Abandonada' },
  flagged: 'Marcada',
  checkedIn: 'Entrada: {{time}}',
  distance: 'A {{distance}} de la cuenta',
  noPosition: 'Sin posición',
  elapsed: 'Tiempo de visita: {{duration}}',
  progress: 'Progreso de la visita',
  openPrompt: {
    title: 'Hay otra visita abierta',
    message:
      'Registraste tu entrada en {{name}} ({{time}}). Termina esa visita antes de iniciar esta.',
    unknownAccount: 'otra cuenta',
    complete: 'Completarla y continuar',
    abandon: 'Abandonarla y continuar',
    resume: 'Ir a la visita abierta',
  },
  location: {
    flaggedTitle: 'Marcada: a {{distance}} de la cuenta',
    flaggedMessage: 'La visita cuenta igual. Tu responsable verá la distancia.',
    approximatePin:
      'La ubicación de esta cuenta es aproximada, así que la distancia puede ser incorrecta.',
    approximateFix: 'Tu posición solo tenía una precisión de {{accuracy}}.',
    usePosition: 'Usar mi posición para esta cuenta',
    pinMoved: 'La cuenta ahora está ubicada donde registraste tu entrada.',
  },
  leftOpen: {
    title: 'Esta visita sigue abierta',
    message: 'Registraste tu entrada {{date}}. Registra la salida o abandónala desde el menú.',
  },
  duration: {
    title: '¿Cuánto duró la visita?',
    message: 'Registraste tu entrada en {{name}} ({{time}}), pero no tu salida.',
    choices: {
      quarterHour: 'Unos 15 minutos',
      halfHour: 'Unos 30 minutos',
      oneHour: 'Una hora',
      twoHours: 'Unas dos horas',
      now: 'Me voy ahora',
    },
  },
  planNote: 'De tu plan',
  actions: {
    viewAccount: 'Ver cuenta',
    abandon: 'Abandonar visita',
    abandonTitle: '¿Abandonar esta visita?',
    abandonMessage: 'No contará como visita. Se conservan sus notas, fotos y respuestas.',
    abandoned: 'Visita abandonada',
  },
  checkOut: {
    button: 'Registrar salida',
    done: 'Hecho',
    open: 'Pendiente',
    noteCount_one: '{{count}} nota',
    noteCount_other: '{{count}} notas',
    nothingRecorded: 'No se registró nada en esta visita. Aun así puedes completarla.',

    complete: 'Completar visita',
    completed: 'Visita completada',
    completedOffline: 'Visita guardada. Se sincronizará cuando tengas conexión.',
  },
  past: {
    rep: 'Vendedor',
    checkIn: 'Entrada',
    checkOut: 'Salida',
    duration: 'Duración',
    position: 'Posición',
    status: 'Estado',
    notes: 'Notas',
    missingTitle: 'Visita no disponible',
  },
};
