import type { IconName } from '../../components';
import type { CallOutcome } from '../../features/calls/types';
import type { Tone } from '../../theme';

export const OUTCOME_APPEARANCE: Record<CallOutcome, { icon: IconName; tone: Tone }> = {
  connected: { icon: 'phone-in-talk-outline', tone: 'success' },
  order_placed: { icon: 'cart-check', tone: 'gold' },
  voicemail: { icon: 'voicemail', tone: 'neutral' },
  no_answer: { icon: 'phone-missed-outline', tone: 'neutral' },
};
