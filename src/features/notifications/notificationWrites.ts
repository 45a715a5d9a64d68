import { updateRecord, type Write } from '../../sync';

/** Keeps a write well within the request size limit and the size limit of a stored value. */
const MAX_IDS_PER_WRITE = 1000;

export function buildMarkReadWrites(notificationIds: string[]): Write[] {
  const writes: Write[] = [];
  for (let start = 0; start < notificationIds.length; start += MAX_IDS_PER_WRITE) {
    const ids = notificationIds.slice(start, start + MAX_IDS_PER_WRITE);
    writes.push({
      endpoint: 'markNotificationsRead',
      args: { notificationSelection: { ids } },
      subject: { collection: 'notifications', id: ids[0] },
      changes: ids.map(id => updateRecord('notifications', id, { read: true })),
    });
  }
  return writes;
}
