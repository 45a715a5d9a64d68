import type { ReactNode } from 'react';
import type { AccountProps } from '../accounts/detail/AccountProps';

interface AccountSalesOverviewProps extends AccountProps {
  /** The stat card that shares a row with the sales figure. */
  shelfStat: ReactNode;
}

export function AccountSalesOverview({ shelfStat }: AccountSalesOverviewProps) {
  return shelfStat;
}
