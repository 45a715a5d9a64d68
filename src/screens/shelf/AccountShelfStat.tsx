import type { AccountProps } from '../accounts/detail/AccountProps';

export function AccountShelfStat(_props: AccountProps) {
  return null;
}
