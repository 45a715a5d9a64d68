import type { IconName } from '../../components';
import type { Account } from '../../features/accounts/types';
import type { VisitStatus } from '../../features/accounts/visitStatus';
import type { Tone } from '../../theme';

export const CHANNEL_ICONS: Record<Account['channel'], IconName> = {
  off_premise: 'store-outline',
  on_premise: 'glass-cocktail',
};

export const VISIT_STATUS_TONES: Record<VisitStatus, Tone> = {
  planned: 'primary',
  recent: 'success',
  due: 'warning',
  overdue: 'danger',
  never: 'neutral',
};

export const VISIT_STATUS_ICONS: Record<VisitStatus, IconName> = {
  planned: 'calendar-blank',
  recent: 'check-bold',
  due: 'clock-outline',
  overdue: 'exclamation-thick',
  never: 'minus-thick',
};
