import type { RouteTable } from '../../navigation';
import { CallsScreen } from './CallsScreen';
import { PhoneCallScreen } from './PhoneCallScreen';

export type CallsParams = {
  /** `accountId` is the account shown beside the list on a wide window. */
  Calls: { accountId?: string } | undefined;
  PhoneCall: { callId: string };
};

export const callsRoutes: RouteTable<CallsParams> = {
  Calls: { component: CallsScreen, path: 'calls', section: 'Calls', access: 'everyone' },
  PhoneCall: {
    component: PhoneCallScreen,
    path: 'calls/:callId',
    section: 'Calls',
    access: 'everyone',
  },
};
