import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Columns, Hero, Screen } from '../../components';
import { useAppDispatch, useCurrentUser, useNow, useRecords, useSyncRefresh } from '../../hooks';
import { capitalizeFirst, useFormatters } from '../../i18n';
import { generatedApi } from '../../services/generatedApi';
import { toPlainDate, type PlainDate } from '../../utils/plainDates';
import { UnloggedCalls } from '../calls/components/UnloggedCalls';
import { TopInsights } from '../insights/TopInsights';
import { ObjectivesStat, OpenObjectives } from '../objectives/HomeObjectives';
import { AreaLinks } from './components/AreaLinks';
import { DueFollowUps } from './components/DueFollowUps';
import { OpenVisitCard } from './components/OpenVisitCard';
import { QuickActions } from './components/QuickActions';
import { SetupPrompts } from './components/SetupPrompts';
import { TeamHeadline } from './components/TeamHeadline';
import { CallsTodayStat, TodayCalls } from './components/TodayCalls';
import { TodayStops } from './components/TodayStops';
import { VisitsTodayStat } from './components/VisitsTodayStat';
import { useWorkday } from './useWorkday';

const CLOCK_INTERVAL_MS = 60_000;

function getDayPeriod(nowMs: number) {
  const hour = new Date(nowMs).getHours();
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

/** The sections of the working day, which differ by role. */
function DaySections({ today }: { today: PlainDate }) {
  const { role } = useCurrentUser();
  const workday = useWorkday(today);
  const hasVisits = workday.stops.length + workday.unplannedVisits.length > 0;
  return (
    <>
      {role === 'executive' && <TeamHeadline />}
      <Columns>
        <Column>
          {role !== 'executive' && (
            <View className="flex-row flex-wrap gap-3">
              {role === 'inside' ? <CallsTodayStat /> : <VisitsTodayStat workday={workday} />}
              <ObjectivesStat />
            </View>
          )}
          {role === 'inside' && <TodayCalls />}
          {(role === 'field' || hasVisits) && <TodayStops workday={workday} />}
          {role !== 'inside' && <DueFollowUps today={today} />}
          {role === 'executive' && <OpenObjectives />}
        </Column>
        <Column>
          <TopInsights />
          {role !== 'executive' && <OpenObjectives />}
        </Column>
      </Columns>
    </>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const refreshRecords = useSyncRefresh();
  const user = useCurrentUser();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const today = toPlainDate(nowMs);
  const isNewOrg = useRecords('accounts').length === 0 && user.isAdmin;

  function refreshHome() {
    dispatch(generatedApi.util.invalidateTags(['insights', 'dashboards', 'objectives']));
    return refreshRecords();
  }

  return (
    <Screen
      title={t('home.title')}
      width={isNewOrg ? 'narrow' : 'wide'}
      hero={
        <Hero
          overline={capitalizeFirst(formatDate(today, 'long'))}
          title={t(`home.greeting.${getDayPeriod(nowMs)}`, { name: user.name.split(' ')[0] })}
        />
      }
      fab={user.role !== 'executive' && !isNewOrg && <QuickActions today={today} />}
      onRefresh={refreshHome}
    >
      <OpenVisitCard nowMs={nowMs} />
      <UnloggedCalls />
      {user.isAdmin && <SetupPrompts />}
      {!isNewOrg && <DaySections today={today} />}
      <AreaLinks />
    </Screen>
  );
}
