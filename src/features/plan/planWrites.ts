import { createRecord, deleteRecord, updateRecord, type RecordOf, type Write } from '../../sync';
import type { PlainDate } from '../../utils/plainDates';
import type { Stop } from './stops';

export function getNextOrder(stops: Stop[]): number {
  return Math.max(-1, ...stops.map(stop => stop.order)) + 1;
}

export function buildAddStopWrite(stop: RecordOf<'plannedVisits'>): Write {
  const { id, accountId, date, note } = stop;
  return {
    endpoint: 'addStop',
    args: { date, plannedVisitCreate: { id, accountId, note } },
    changes: [createRecord('plannedVisits', stop)],
  };
}

export function buildStopNoteWrite({ id, accountId, date }: Stop, text: string): Write {
  const note = text.trim() || null;
  return {
    endpoint: 'updateStop',
    args: { date, accountId, plannedVisitUpdate: { note } },
    changes: [updateRecord('plannedVisits', id, { note })],
  };
}

export function buildMoveStopWrite(stop: Stop, date: PlainDate, targetStops: Stop[]): Write {
  return {
    endpoint: 'updateStop',
    args: { date: stop.date, accountId: stop.accountId, plannedVisitUpdate: { date } },
    changes: [updateRecord('plannedVisits', stop.id, { date, order: getNextOrder(targetStops) })],
  };
}

export function buildRemoveStopWrite({ id, accountId, date }: Stop): Write {
  return {
    endpoint: 'removeStop',
    args: { date, accountId },
    changes: [deleteRecord('plannedVisits', id)],
  };
}

/** `stops` holds at least one stop, and all have the same date. */
export function buildReorderWrite(stops: Pick<Stop, 'id' | 'accountId' | 'date'>[]): Write {
  const [{ id, date }] = stops;
  return {
    endpoint: 'reorderDay',
    args: { date, dayOrderUpdate: { accountIds: stops.map(stop => stop.accountId) } },
    subject: { collection: 'plannedVisits', id },
    changes: stops.map((stop, order) => updateRecord('plannedVisits', stop.id, { order })),
  };
}

/** An empty `text` deletes the note. */
export function buildDayNoteWrite(note: RecordOf<'dayNotes'>): Write {
  const { id, date, text } = note;
  return {
    endpoint: 'saveDayNote',
    args: { date, dayNoteUpdate: { id, text } },
    // The creation applies only if the note does not exist, and the update only if it does.
    changes: text
      ? [createRecord('dayNotes', note), updateRecord('dayNotes', id, { text })]
      : [deleteRecord('dayNotes', id)],
  };
}
