import type { teamVisits as english } from '../en/teamVisits';

export const teamVisits: typeof english = {
  title: 'Visitas',
  flaggedOnly: 'Marcadas',
  rep: 'Vendedor',
  allReps: 'Todos los vendedores',
  anyStatus: 'Cualquier estado',
  distance: 'Distancia de entrada',
  flaggedDistance: 'Marcada · {{distance}}',
  emptyTitle: 'No hay visitas en este periodo',
  noMatchesTitle: 'Ninguna visita coincide',
  emptyMessage:
    'Las visitas de tu equipo aparecen aquí al sincronizarse. Prueba con un periodo más largo.',
  export: 'Exportar visitas',
  exportHint: 'Todas las visitas que coinciden con tus filtros, con sus notas.',
  fileStem: 'visitas',
};
