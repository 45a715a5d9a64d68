import type { RouteTable } from '../../navigation';
import { AccountDetailScreen } from './detail/AccountDetailScreen';
import type { AccountTab } from './detail/AccountTabs';
import { AccountFormScreen } from './form/AccountFormScreen';
import { AccountsScreen } from './list/AccountsScreen';

export type AccountsParams = {
  /** `accountId` is the account shown beside the list on a wide window. */
  Accounts: { accountId?: string; view?: 'map' } | undefined;
  AccountDetail: { accountId: string; tab?: AccountTab };
  AccountForm: { accountId?: string } | undefined;
};

export const accountsRoutes: RouteTable<AccountsParams> = {
  Accounts: {
    component: AccountsScreen,
    path: 'accounts',
    section: 'Accounts',
    access: 'everyone',
  },
  AccountDetail: {
    component: AccountDetailScreen,
    path: 'accounts/:accountId',
    section: 'Accounts',
    access: 'everyone',
  },
  AccountForm: {
    component: AccountFormScreen,
    path: 'account-form',
    section: 'Accounts',
    access: 'everyone',
  },
};
