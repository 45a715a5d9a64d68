import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  ListRow,
  RowGroup,
  SectionTitle,
  Table,
  Tag,
  Text,
  type TableColumn,
} from '../../components';
import { hasApproximateLocation } from '../../features/accounts/types';
import { getVisitSeconds, type Visit } from '../../features/visits/visits';
import { useRecord, useRecordsById } from '../../hooks';
import { capitalizeFirst, useFormatters } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { toPlainDate } from '../../utils/plainDates';
import { VisitTag } from '../visits/VisitTag';

/** The check-in's distance from the account. A flag against an approximate pin says so. */
function DistanceTags({ visit: { accountId, distanceM, flagged } }: { visit: Visit }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const account = useRecord('accounts', accountId);
  if (distanceM === null) {
    return <Tag icon="map-marker-off-outline" label={t('visits.noPosition')} />;
  }
  const distance = formatDistance(distanceM);
  if (!flagged) return <Tag icon="map-marker-check-outline" label={distance} />;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Tag
        tone="warning"
        icon="flag-outline"
        label={t('teamVisits.flaggedDistance', { distance })}
      />
      {account && hasApproximateLocation(account) && (
        <Tag label={t('accounts.overview.approximatePin')} />
      )}
    </View>
  );
}

/** `VisitTag` shows the flag in place of the status; here `DistanceTags` shows it. */
function StatusTag({ visit }: { visit: Visit }) {
  return <VisitTag visit={{ ...visit, flagged: false }} />;
}

function useVisitCells() {
  const { formatDuration } = useFormatters();
  const navigation = useAppNavigation();
  const accountsById = useRecordsById('accounts');
  const usersById = useRecordsById('users');
  return {
    getAccountName: (visit: Visit) => accountsById[visit.accountId]?.name ?? '',
    getRepName: (visit: Visit) => usersById[visit.userId]?.name ?? '',
    getDuration(visit: Visit) {
      const seconds = getVisitSeconds(visit);
      return seconds === null ? '' : formatDuration(seconds);
    },
    openVisit: (visit: Visit) => navigation.navigate('Visit', { visitId: visit.id }),
  };
}

export function VisitTable({ visits }: { visits: Visit[] }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { getAccountName, getRepName, getDuration, openVisit } = useVisitCells();
  const columns: TableColumn<Visit>[] = [
    {
      title: t('accounts.detailTitle'),
      flex: 2,
      renderCell: visit => <Text variant="bodyStrong">{getAccountName(visit)}</Text>,
    },
    { title: t('teamVisits.rep'), flex: 1.3, renderCell: getRepName },
    {
      title: t('visits.past.checkIn'),
      flex: 1.4,
      renderCell: visit => formatDateTime(visit.checkInAt),
    },
    { title: t('visits.past.duration'), flex: 0.8, renderCell: getDuration },
    {
      title: t('teamVisits.distance'),
      flex: 1.5,
      renderCell: visit => <DistanceTags visit={visit} />,
    },
    { title: t('visits.past.status'), renderCell: visit => <StatusTag visit={visit} /> },
  ];
  return (
    <Table columns={columns} rows={visits} getRowKey={({ id }) => id} onRowPress={openVisit} />
  );
}

export function VisitDays({ visits }: { visits: Visit[] }) {
  const { formatDate, formatTime } = useFormatters();
  const { getAccountName, getRepName, getDuration, openVisit } = useVisitCells();
  const dates = new Set(visits.map(visit => toPlainDate(visit.checkInAt)));
  return [...dates].map(date => (
    <Fragment key={date}>
      <SectionTitle title={capitalizeFirst(formatDate(date, 'long'))} />
      <RowGroup>
        {visits
          .filter(visit => toPlainDate(visit.checkInAt) === date)
          .map(visit => (
            <ListRow
              key={visit.id}
              leading={<Avatar name={getRepName(visit)} />}
              title={getAccountName(visit)}
              subtitle={`${getRepName(visit)} · ${formatTime(visit.checkInAt)}`}
              onPress={() => openVisit(visit)}
            >
              <View className="mt-1 flex-row flex-wrap gap-1.5">
                <DistanceTags visit={visit} />
                {visit.status === 'completed' ? (
                  <Tag icon="clock-outline" label={getDuration(visit)} />
                ) : (
                  <StatusTag visit={visit} />
                )}
              </View>
            </ListRow>
          ))}
      </RowGroup>
    </Fragment>
  ));
}
