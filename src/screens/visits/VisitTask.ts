import type { IconName, TagProps } from '../../components';
import type { RecordOf } from '../../sync';
import type { Tone } from '../../theme';

export interface VisitProps {
  visit: RecordOf<'visits'>;
  account: RecordOf<'accounts'>;
}

/** A row of the visit screen and the check-out summary. */
export interface VisitTask {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  /** Without a tag the row shows a chevron. */
  tag?: TagProps;
  /** Steps finished in this visit, and steps expected; both feed the progress bar. */
  doneCount: number;
  /** 0 for an optional task, which check-out never lists as open. */
  totalCount: number;
  onPress: () => void;
}
