import type { savedFilters as english } from '../en/savedFilters';

export const savedFilters: typeof english = {
  chip: 'Guardados',
  title: 'Filtros guardados',
  emptyTitle: 'No hay filtros guardados',
  emptyMessage: 'Elige algunos filtros y guárdalos aquí con un nombre.',
  name: 'Guardar los filtros actuales como',
  saved: 'Filtro guardado',
  deleted: 'Filtro eliminado',
  delete: 'Eliminar {{name}}',
};
