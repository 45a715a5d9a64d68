import type { PlainDate } from '../../utils/plainDates';
import type { FollowUp } from './types';

export function listOpenFollowUps(followUps: readonly FollowUp[]): FollowUp[] {
  return followUps
    .filter(followUp => !followUp.completedAt)
    .sort((first, second) => (first.dueDate + first.id < second.dueDate + second.id ? -1 : 1));
}

/** Returns the open follow-ups dated up to `today`, oldest first. */
export function listDueFollowUps(followUps: readonly FollowUp[], today: PlainDate): FollowUp[] {
  return listOpenFollowUps(followUps).filter(followUp => followUp.dueDate <= today);
}
