export const teamVisits = {
  flaggedOnly: 'Flagged',
  rep: 'Rep',
  allReps: 'All reps',
  anyStatus: 'Any status',
  distance: 'Check-in distance',
  flaggedDistance: 'Flagged · {{distance}}',
  emptyTitle: 'No visits in this period',
  noMatchesTitle: 'No visits match',
  emptyMessage: 'Your team’s check-ins show here once they sync. Try a longer period.',
  export: 'Export visits',
  exportHint: 'Every visit that matches your filters, with its notes.',
  fileStem: 'visits',
};
