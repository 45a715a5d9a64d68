import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components';
import { getEditableValues, selectWriteAccountName } from '../../features/pending/writeContent';
import { useAppSelector } from '../../hooks';
import type { QueuedWrite } from '../../sync';

const ICONS_BY_COLLECTION: Record<string, IconName | undefined> = {
  accounts: 'store-outline',
  contacts: 'account-outline',
  visits: 'map-marker-check-outline',
  notes: 'note-text-outline',
  notifications: 'bell-outline',
  plannedVisits: 'calendar-outline',
  dayNotes: 'calendar-text-outline',
  phoneCalls: 'phone-outline',
  followUps: 'bell-ring-outline',
  shelfPhotos: 'camera-outline',
  objectiveExecutions: 'target',
  surveyResponses: 'clipboard-text-outline',
  presentationLogs: 'presentation',
  savedFilters: 'filter-outline',
  insights: 'lightbulb-on-outline',
};

/** Describes a write in the user's words: its kind, its account and the text that it carries. */
export function useWriteDescription(write: QueuedWrite) {
  const { t, i18n } = useTranslation();
  const accountName = useAppSelector(state => selectWriteAccountName(state, write));
  const { collection } = write.subject;
  const isUpload = 'upload' in write.request;

  const kindKey = `sync.kinds.${collection}`;
  const fallbackKey = isUpload ? 'sync.kinds.upload' : 'sync.kinds.other';
  const kind = t(i18n.exists(kindKey) ? (kindKey as ParseKeys) : fallbackKey);
  const label = write.changes[0]?.type === 'delete' ? t('sync.kinds.removal', { kind }) : kind;
  const texts = Object.values(getEditableValues(write)).filter(
    text => text && text !== accountName,
  );
  return {
    icon: ICONS_BY_COLLECTION[collection] ?? (isUpload ? 'image-outline' : 'pencil-outline'),
    overline: accountName ? label : undefined,
    title: accountName ?? label,
    content: texts.join(' · '),
  } as const;
}
