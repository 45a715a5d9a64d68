import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Hero, Screen } from '../../components';
import { getDayStops, selectPlan } from '../../features/plan/stops';
import {
  useAppDispatch,
  useAppSelector,
  useCurrentUser,
  useNow,
  useRecords,
  useSyncRefresh,
} from '../../hooks';
import { capitalizeFirst, useFormatters } from '../../i18n';
import { generatedApi } from '../../services/generatedApi';
import { useBreakpoint } from '../../theme';
import { toPlainDate } from '../../utils/plainDates';
import { TopInsights } from '../insights/TopInsights';
import { ObjectivesStat, OpenObjectives } from '../objectives/HomeObjectives';
import { AreaLinks } from './components/AreaLinks';
import { DueFollowUps } from './components/DueFollowUps';
import { OpenVisitCard } from './components/OpenVisitCard';
import { QuickActions } from './components/QuickActions';
import { SetupPrompts } from './components/SetupPrompts';
import { TeamHeadline } from './components/TeamHeadline';
import { CallsTodayStat, TodayCalls } from './components/TodayCalls';
import { TodayStops, VisitsTodayStat } from './components/TodayStops';

const CLOCK_INTERVAL_MS = 60_000;

function getDayPeriod(nowMs: number) {
  const hour = new Date(nowMs).getHours();
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

/** The sections of the working day, which differ by role. */
function DaySections({ today }: { today: string }) {
  const { role } = useCurrentUser();
  const { isWide } = useBreakpoint();
  const stops = getDayStops(useAppSelector(selectPlan), today);
  const columnClassName = isWide ? 'flex-1 gap-3' : 'gap-3';
  return (
    <>
      {role === 'executive' && <TeamHeadline />}
      <View className={isWide ? 'flex-row gap-6' : 'gap-3'}>
        <View className={columnClassName}>
          {role !== 'executive' && (
            <View className="flex-row flex-wrap gap-3">
              {role === 'inside' ? <CallsTodayStat /> : <VisitsTodayStat stops={stops} />}
              <ObjectivesStat />
            </View>
          )}
          {role === 'inside' && <TodayCalls />}
          <TodayStops stops={stops} today={today} />
          {role !== 'inside' && <DueFollowUps today={today} />}
          {role === 'executive' && <OpenObjectives />}
        </View>
        <View className={columnClassName}>
          <TopInsights />
          {role !== 'executive' && <OpenObjectives />}
        </View>
      </View>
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
      fab={!isNewOrg && <QuickActions today={today} />}
      onRefresh={refreshHome}
    >
      <OpenVisitCard today={today} />
      {user.isAdmin && <SetupPrompts />}
      {!isNewOrg && <DaySections today={today} />}
      <AreaLinks />
    </Screen>
  );
}
