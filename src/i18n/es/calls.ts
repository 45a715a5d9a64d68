import type { calls as english } from '../en/calls';

export const calls: typeof english = {
  title: 'Llamadas',
  call: 'Llamada',
  views: { toCall: 'Por llamar', followUps: 'Seguimientos', calledToday: 'Hechas hoy' },
  outcomes: {
    connected: 'Hablamos',
    order_placed: 'Hizo un pedido',
    voicemail: 'Buzón de voz',
    no_answer: 'Sin respuesta',
  },
  fields: {
    outcome: 'Resultado',
    note: 'Nota',
    minutes: 'Duración en minutos',
    contact: 'Contacto',
    caller: 'Llamó',
    duration: 'Duración',
  },
  list: {
    lastContact: 'Último contacto: {{date}}',
    noRecentContact: 'Sin contacto reciente',
    emptyTitle: 'No queda nadie por llamar',
    emptyMessage: 'Las cuentas aparecen aquí cuando toca un seguimiento, una acción o un contacto.',
    noCallsToday: 'Hoy no hay llamadas registradas',
  },
  log: {
    title: 'Registrar la llamada',
    withAccount: 'Registrar una llamada con {{name}}',
    outcomeRequired: 'Elige cómo fue la llamada.',
    save: 'Guardar llamada',
    saved: 'Llamada registrada.',
    openTasks: 'Objetivos y encuestas',
  },
  followUps: {
    label: 'Seguimiento',
    presets: { tomorrow: 'Mañana', nextWeek: 'En una semana', twoWeeks: 'En dos semanas' },
    date: 'Fecha del seguimiento',
    text: 'Recordarme',
    summary: '{{text}} · {{date}}',
    complete: 'Marcar como hecho el seguimiento de {{name}}',
    completed: 'Seguimiento hecho.',
    emptyTitle: 'No hay seguimientos abiertos',
    emptyMessage: 'Crea uno al registrar una llamada.',
  },
  detail: { noNote: 'No se escribió ninguna nota.', missingTitle: 'Llamada no disponible' },
};
