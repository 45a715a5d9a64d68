import type { RouteTable } from '../../navigation';
import type { AccountTab } from './detail/AccountTabs';

export type AccountsParams = {
  /** `accountId` is the account shown beside the list on a wide window. */
  Accounts: { accountId?: string; view?: 'map' } | undefined;
  AccountDetail: { accountId: string; tab?: AccountTab };
  AccountForm: { accountId?: string } | undefined;
};

export const accountsRoutes: RouteTable<AccountsParams> = {
  Accounts: {
    loadComponent: async () => (await import('./list/AccountsScreen')).AccountsScreen,
    path: 'accounts',
    section: 'Accounts',
    access: 'everyone',
  },
  AccountDetail: {
    loadComponent: async () => (await import('./detail/AccountDetailScreen')).AccountDetailScreen,
    path: 'accounts/:accountId',
    section: 'Accounts',
    access: 'everyone',
  },
  AccountForm: {
    loadComponent: async () => (await import('./form/AccountFormScreen')).AccountFormScreen,
    path: 'account-form',
    section: 'Accounts',
    access: 'everyone',
  },
};
