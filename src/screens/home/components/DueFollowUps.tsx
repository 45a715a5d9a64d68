import { useTranslation } from 'react-i18next';

import { SectionTitle } from '../../../components';
import { listDueFollowUps } from '../../../features/calls/followUps';
import { useRecords } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import type { PlainDate } from '../../../utils/plainDates';
import { FollowUpRows } from '../../followUps/FollowUpRows';

export function DueFollowUps({ today }: { today: PlainDate }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const followUps = listDueFollowUps(useRecords('followUps'), today);
  if (followUps.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('home.followUps')} />
      <FollowUpRows
        followUps={followUps}
        onOpen={accountId => navigation.navigate('AccountDetail', { accountId })}
      />
    </>
  );
}
