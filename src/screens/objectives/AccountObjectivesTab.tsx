import type { AccountProps } from '../accounts/detail/AccountProps';

export function AccountObjectivesTab(_props: AccountProps) {
  return null;
}
