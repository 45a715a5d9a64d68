import type { AccountProps } from '../accounts/detail/AccountProps';

export function AccountShelfTab(_props: AccountProps) {
  return null;
}
