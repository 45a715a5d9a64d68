export const savedFilters = {
  chip: 'Saved',
  title: 'Saved filters',
  emptyTitle: 'No saved filters',
  emptyMessage: 'Set some filters, then save them here by name.',
  name: 'Save current filters as',
  saved: 'Filter saved',
  deleted: 'Filter deleted',
  delete: 'Delete {{name}}',
};
