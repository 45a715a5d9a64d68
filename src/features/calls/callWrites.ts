import { createRecord, updateRecord, type Write } from '../../sync';
import type { FollowUp, PhoneCall } from './types';

export function buildCreateCallWrite(call: PhoneCall): Write {
  const { id, accountId, contactId, outcome, calledAt, durationSeconds, note } = call;
  return {
    endpoint: 'createPhoneCall',
    args: {
      phoneCallCreate: { id, accountId, contactId, outcome, calledAt, durationSeconds, note },
    },
    changes: [createRecord('phoneCalls', call)],
  };
}

export function buildCallNoteWrite(callId: string, text: string): Write {
  const note = text.trim() || null;
  return {
    endpoint: 'updatePhoneCall',
    args: { callId, phoneCallUpdate: { note } },
    changes: [updateRecord('phoneCalls', callId, { note })],
  };
}

export function buildCreateFollowUpWrite(followUp: FollowUp): Write {
  const { id, accountId, dueDate, text } = followUp;
  return {
    endpoint: 'createFollowUp',
    args: { followUpCreate: { id, accountId, dueDate, text } },
    changes: [createRecord('followUps', followUp)],
  };
}

/** A null `completedAt` reopens the follow-up. */
export function buildUpdateFollowUpWrite(
  followUpId: string,
  fields: Partial<Pick<FollowUp, 'dueDate' | 'text' | 'completedAt'>>,
): Write {
  return {
    endpoint: 'updateFollowUp',
    args: { followUpId, followUpUpdate: fields },
    changes: [updateRecord('followUps', followUpId, fields)],
  };
}
