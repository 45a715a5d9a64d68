import type { RecordOf } from '../../sync';

interface AccountExportChipProps {
  /** The accounts that match the list's search and filters, in its order. */
  accounts: readonly RecordOf<'accounts'>[];
}

export function AccountExportChip(_props: AccountExportChipProps) {
  return null;
}
