import { updateRecord, type Write } from '../../sync';

/** The server's limit on the ids of one request. */
const MAX_IDS_PER_WRITE = 500;

export function buildMarkReadWrites(notificationIds: string[]): Write[] {
  const writes: Write[] = [];
  for (let start = 0; start < notificationIds.length; start += MAX_IDS_PER_WRITE) {
    const ids = notificationIds.slice(start, start + MAX_IDS_PER_WRITE);
    writes.push({
      endpoint: 'markNotificationsRead',
      args: { notificationIds: { ids } },
      subject: { collection: 'notifications', id: ids[0] },
      changes: ids.map(id => updateRecord('notifications', id, { read: true })),
    });
  }
  return writes;
}
