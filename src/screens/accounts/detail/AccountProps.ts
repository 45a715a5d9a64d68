import type { RecordOf } from '../../../sync';

export interface AccountProps {
  account: RecordOf<'accounts'>;
}
