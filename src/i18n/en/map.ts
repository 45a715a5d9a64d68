export const map = {
  label: 'Map of accounts',
  pin: '{{name}}, {{status}}',
  approximatePin: '{{name}}, {{status}}, approximate position',
  cluster_one: 'Group of {{count, number}} account',
  cluster_other: 'Group of {{count, number}} accounts',
  sharedPinTitle: 'Accounts at this spot',
  approximate: 'Approximate',
  myPosition: 'Go to my position',
  showAll: 'Fit all accounts',
  noPosition: 'Your position is not available. Check that location access is on.',
  openSettings: 'Settings',
  unavailable: 'The map is not available right now. Your accounts are listed below.',
};
