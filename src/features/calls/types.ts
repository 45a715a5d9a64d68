import type { RecordOf } from '../../sync';

export type PhoneCall = RecordOf<'phoneCalls'>;
export type FollowUp = RecordOf<'followUps'>;
export type CallOutcome = PhoneCall['outcome'];

export const CALL_OUTCOMES = [
  'connected',
  'order_placed',
  'voicemail',
  'no_answer',
] as const satisfies CallOutcome[];

/** True if the user spoke to someone, which counts as contact with the account. */
export function isConversation(outcome: CallOutcome): boolean {
  return outcome === 'connected' || outcome === 'order_placed';
}
