export const notifications = {
  notifications: {
    visit_left_open: {
      title: 'Visit still open',
      body: 'You are still checked in at {{accountName}}. Complete or abandon the visit.',
    },
  },
  title: 'Notifications',
  types: {
    objective: 'Objective',
    visit: 'Visit',
    insight: 'Insight',
    document: 'Document',
    system: 'System',
  },
  unreadType: '{{type}} • New',
  unreadOnly: 'Unread only',
  date: 'Date',
  anyDate: 'Any date',
  periods: {
    today: 'Today',
    week: 'Last 7 days',
    month: 'Last 30 days',
  },
  markRead: 'Mark read',
  markOneRead: 'Mark as read: {{title}}',
  markAllRead: 'Mark all as read',
  clearFilters: 'Clear filters',
  noMatchTitle: 'Nothing matches',
  noMatchMessage: 'No notification matches these filters.',
  emptyTitle: 'You are all caught up',
  emptyMessage: 'New objectives, insights and documents show up here.',
};
