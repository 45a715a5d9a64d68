import type { AccountProps } from '../accounts/detail/AccountProps';

export function AccountInsightsTab(_props: AccountProps) {
  return null;
}
