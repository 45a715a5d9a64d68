import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  notifications: {
    visit_left_open: {
      title: 'Visita aún abierta',
      body: 'Tu visita a {{accountName}} sigue abierta. Complétala o abandónala.',
    },
  },
  title: 'Notificaciones',
  types: {
    objective: 'Objetivo',
    visit: 'Visita',
    insight: 'Idea',
    document: 'Documento',
    system: 'Sistema',
  },
  unreadType: '{{type}} • Nueva',
  unreadOnly: 'Solo no leídas',
  date: 'Fecha',
  anyDate: 'Cualquier fecha',
  periods: {
    today: 'Hoy',
    week: 'Últimos 7 días',
    month: 'Últimos 30 días',
  },
  markRead: 'Marcar leída',
  markOneRead: 'Marcar como leída: {{title}}',
  markAllRead: 'Marcar todas como leídas',
  clearFilters: 'Quitar filtros',
  noMatchTitle: 'No hay coincidencias',
  noMatchMessage: 'Ninguna notificación coincide con estos filtros.',
  emptyTitle: 'Estás al día',
  emptyMessage: 'Aquí aparecen los nuevos objetivos, ideas y documentos.',
};
