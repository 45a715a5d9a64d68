import { useTranslation } from 'react-i18next';

import { DetailList, Hero, IconButton, Screen, SectionTitle } from '../../components';
import { getVisitSeconds } from '../../features/visits/visits';
import { useMergedRecords, useRecord, useRecords, useSyncRefresh } from '../../hooks';
import { capitalizeFirst, useFormatters } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useListNotesQuery } from '../../services/generatedApi';
import { MAX_PAGE_SIZE } from '../../services/paging';
import { PastVisitPitchbook } from '../documents/PastVisitPitchbook';
import { RecordedObjectives } from '../objectives/RecordedObjectives';
import { PastVisitShelf } from '../shelf/PastVisitShelf';
import { RecordedSurveys } from '../surveys/RecordedSurveys';
import { UnfinishedSurveys } from '../surveys/UnfinishedSurveys';
import { CheckInNotice, useCheckInDistance } from './CheckInNotice';
import { VisitNotes } from './VisitNotes';
import { VisitTag } from './VisitTag';
import type { VisitProps } from './VisitTask';

/** A read-only visit: one that has ended, or another user's. */
export function PastVisit(props: VisitProps) {
  const { visit, account } = props;
  const { checkInAt, checkOutAt } = visit;
  const seconds = getVisitSeconds(visit);
  const interaction = { accountId: account.id, visitId: visit.id };
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatDuration } = useFormatters();
  const navigation = useAppNavigation();
  const refreshRecords = useSyncRefresh();
  const rep = useRecord('users', visit.userId);
  const distance = useCheckInDistance(visit);
  const notes = useMergedRecords(
    'notes',
    useRecords('notes').filter(note => note.visitId === visit.id),
    useListNotesQuery({ visitId: visit.id, limit: MAX_PAGE_SIZE }).currentData?.items,
  );
  return (
    <Screen
      title={t('visits.title')}
      hero={<Hero title={account.name} subtitle={capitalizeFirst(formatDate(checkInAt, 'long'))} />}
      actions={
        <IconButton
          variant="header"
          icon="store-outline"
          accessibilityLabel={t('visits.actions.viewAccount')}
          onPress={() => navigation.navigate('AccountDetail', { accountId: account.id })}
        />
      }
      onRefresh={refreshRecords}
    >
      <CheckInNotice {...props} />
      <DetailList
        items={[
          { label: t('visits.past.status'), value: <VisitTag visit={visit} /> },
          { label: t('visits.past.rep'), value: rep?.name },
          { label: t('visits.past.checkIn'), value: formatDateTime(checkInAt) },
          { label: t('visits.past.checkOut'), value: checkOutAt && formatDateTime(checkOutAt) },
          { label: t('visits.past.duration'), value: seconds !== null && formatDuration(seconds) },
          { label: t('visits.past.position'), value: distance },
        ]}
      />
      {notes.length > 0 && <SectionTitle title={t('visits.past.notes')} />}
      <VisitNotes notes={notes} />
      <PastVisitShelf {...props} />
      <RecordedObjectives interaction={interaction} />
      <UnfinishedSurveys interaction={interaction} />
      <RecordedSurveys interaction={interaction} />
      <PastVisitPitchbook {...props} />
    </Screen>
  );
}
