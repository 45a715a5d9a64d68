import type { RouteTable } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type AccountTab = 'overview' | 'activity' | 'objectives' | 'shelf' | 'insights';

export type AccountsParams = {
  Accounts: { accountId?: string } | undefined;
  AccountDetail: { accountId: string; tab?: AccountTab };
  AccountForm: { accountId?: string } | undefined;
};

export const accountsRoutes: RouteTable<AccountsParams> = {
  Accounts: { component: UnbuiltScreen, path: 'accounts', section: 'Accounts', access: 'everyone' },
  AccountDetail: {
    component: UnbuiltScreen,
    path: 'accounts/:accountId',
    section: 'Accounts',
    access: 'everyone',
  },
  AccountForm: {
    component: UnbuiltScreen,
    path: 'account-form',
    section: 'Accounts',
    access: 'everyone',
  },
};
