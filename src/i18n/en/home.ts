export const home = {
  title: 'Home',
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  toGo: 'to go',
  more: 'More',
  followUps: 'Follow-ups due',
  openVisit: { inProgress: 'Visit in progress', stale: 'Visit left open' },
  visits: {
    label: 'Visits today',
    progress: '{{done}} of {{total}}',
    title: 'Today’s visits',
    openPlan: 'Open plan',
    noPlan: 'Nothing planned',
    unplanned: 'Unplanned',
    nextStop: 'Next stop',
    empty: 'No visits planned today',
  },
  calls: {
    label: 'Calls today',
    orders_one: 'order',
    orders_other: 'orders',
    title: 'Today’s calls',
    openList: 'Open list',
  },
  team: {
    title: 'Team, last 30 days',
    open: 'Open dashboards',
  },
  quickActions: {
    title: 'Quick actions',
    addStops: 'Add stops to today',
    findAccount: 'Find an account to visit or call',
  },
  setup: {
    title: 'Set up Caskline',
    hide: 'Hide this checklist',
    markets: { title: 'Add your markets', message: 'The cities or territories where you sell.' },
    accounts: {
      title: 'Add your accounts',
      message: 'Import a spreadsheet, or add them one by one.',
    },
    products: {
      title: 'Add your products',
      message: 'Your brands, and the competitors that you track.',
    },
    sales: {
      title: 'Import your sales',
      message: 'A distributor’s file fills dashboards and insights.',
    },
    team: { title: 'Invite your team', message: 'Each person gets a role and their markets.' },
  },
};
