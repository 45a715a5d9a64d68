import type { RouteTable } from '../../navigation';

export type CallsParams = {
  /** `accountId` is the account shown beside the list on a wide window. */
  Calls: { accountId?: string } | undefined;
  PhoneCall: { callId: string };
};

export const callsRoutes: RouteTable<CallsParams> = {
  Calls: {
    loadComponent: async () => (await import('./CallsScreen')).CallsScreen,
    path: 'calls',
    section: 'Calls',
    access: 'everyone',
  },
  PhoneCall: {
    loadComponent: async () => (await import('./PhoneCallScreen')).PhoneCallScreen,
    path: 'calls/:callId',
    section: 'Calls',
    access: 'everyone',
  },
};
