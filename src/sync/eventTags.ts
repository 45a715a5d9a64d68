import type { addTagTypes } from '../services/generatedApi';
import type { RealtimeEvent } from '../services/RealtimeConnection';

/** The online-only queries that each event refetches. A reconnect refetches all of them. */
export const TAGS_BY_EVENT: Record<RealtimeEvent['type'], (typeof addTagTypes)[number][]> = {
  'data.changed': [],
  'notification.created': [],
  'insight.updated': ['insights', 'sales'],
  'photo.status': ['shelves'],
};
