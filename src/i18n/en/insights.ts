export const insights = {
  title: 'Insights',
  nextBestActions: 'Next best actions',
  talkAbout: 'Talk about',
  seeAllLabel: 'See all insights',
  score: 'Score\u00a0{{score}}',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  codes: {
    lapse_risk: 'At risk',
    reorder_late: 'Reorder late',
    new_placement: 'New placement',
    lost_placement: 'Lost placement',
    shelf_share_falling: 'Shelf share',
    visit_overdue: 'Visit overdue',
    objective_ending: 'Objective ending',
  },
  lapse_risk: {
    action: 'Check in before they stop buying',
    reason:
      'They buy {{cases}} a month, about every {{interval}}, but ordered nothing in the {{idle}} to {{throughDate}}. The chance of no order in the next 60 days is {{risk}}.',
    summary: 'No order in {{idle}}',
  },
  reorder_late: {
    action: 'Take a reorder of {{product}}',
    reason:
      'They order about every {{interval}}. The last order was {{cases}} on {{orderDate}}, then nothing in the {{idle}} to {{throughDate}}.',
    summary: '{{delay}} late',
  },
  lost_placement: {
    action: 'Win back {{product}}',
    reason:
      'They bought {{cases}} a month until {{orderDate}}, then nothing in the {{idle}} to {{throughDate}}.',
    summary: 'Last ordered {{orderDate}}',
  },
  new_placement: {
    action: 'Pitch {{product}}',
    reason:
      '{{buyerCount}} of the {{peerCount}} most similar accounts buy it, about {{cases}} a month each.',
    summary: '{{buyerCount}} of {{peerCount}} similar accounts buy it',
  },
  shelf_share_falling: {
    action: 'Win back {{brand}} facings',
    reason:
      'Down from {{previousFacings}} facings to {{facings}} since {{date}}. Share of shelf fell from {{previousShare}} to {{share}}.',
    summary: 'From {{previousFacings}} facings to {{facings}} since {{date}}',
  },
  visit_overdue: {
    action: 'Schedule a visit',
    reason: 'The last visit was {{idle}} ago. Tier {{tier}} accounts are due every {{interval}}.',
    summary: 'Last visit {{idle}} ago',
  },
  objective_ending: {
    action: '{{title}}',
    reason: 'This objective ends on {{date}} and is not done here yet.',
    summary: 'Objective ends {{date}}',
  },
  notifications: {
    lapse_risk: {
      title: '{{accountName}} may stop buying',
      body: 'No order since {{lastOrderDate}}.',
    },
    reorder_late: {
      title: '{{accountName}} is late to reorder',
      body: '{{productName}} was last ordered on {{lastOrderDate}}.',
    },
    new_placement: {
      title: 'Pitch {{productName}} at {{accountName}}',
      body: '{{peerBuyerCount}} of the {{peerCount}} most similar accounts buy it.',
    },
    lost_placement: {
      title: '{{accountName}} dropped {{productName}}',
      body: 'It was last ordered on {{lastOrderDate}}.',
    },
    shelf_share_falling: {
      title: '{{brand}} lost facings at {{accountName}}',
      body: 'Down from {{previousFacings}} to {{facings}} since {{previousDate}}.',
    },
    visit_overdue: {
      title: '{{accountName}} is overdue for a visit',
      body: 'The last visit was on {{lastVisitDate}}.',
    },
    objective_ending: {
      title: 'An objective is still open at {{accountName}}',
      body: '{{objectiveTitle}} ends on {{endDate}}.',
    },
  },
  actions: {
    addToPlan: 'Add to plan',
    done: 'Done',
    dismiss: 'Dismiss',
    reopen: 'Reopen',
    openAccount: 'Open account',
    label: '{{verb}}: {{action}}',
  },
  updated: {
    new: 'Insight reopened.',
    done: 'Marked as done.',
    dismissed: 'Dismissed. It comes back only if the facts change.',
  },
  updateFailed: 'That was not saved. Try again.',
  updateOffline: 'That was not saved. Try again when you have signal.',
  updateGone: 'This insight no longer applies.',
  resolved: { done: 'Done {{date}}', dismissed: 'Dismissed {{date}}' },
  filters: {
    myAccounts: 'My accounts',
    market: 'Market',
    statuses: { done: 'Done', dismissed: 'Dismissed' },
  },
  empty: {
    title: 'Insights appear after your first visits',
    message:
      'Caskline looks at visits, shelf photos and sales every night and suggests what to do next.',
    action: 'Go to accounts',
    filteredTitle: 'Nothing here right now',
    filteredMessage: 'No insight matches these filters.',
    showAll: 'Show all insights',
    accountTitle: 'Nothing needs attention here',
    accountMessage: 'Insights refresh every night, after each visit and when new sales arrive.',
  },
  offlineMessage:
    'Your accounts, plan and visits keep working. Insights load when you have signal.',
};
