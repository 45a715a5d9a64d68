import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Chip, ChipRow, EmptyState, Screen, ScreenBody } from '../../components';
import { listOpenFollowUps } from '../../features/calls/followUps';
import { useRecords, useSyncRefresh } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { SPLIT_BREAKPOINT } from '../../theme';
import { SelectedAccount } from '../accounts/detail/SelectedAccount';
import { FollowUpRows } from '../followUps/FollowUpRows';
import { CallListRows } from './components/CallListRows';
import { LoggedCallRows } from './components/LoggedCallRows';
import { UnloggedCalls } from './components/UnloggedCalls';
import { useCallList } from './useCallList';
import { useFindAccountAction } from './useFindAccountAction';

const VIEWS = ['toCall', 'followUps', 'calledToday'] as const;

export function CallsScreen({ navigation, route }: ScreenProps<'Calls'>) {
  const { t } = useTranslation();
  const refreshRecords = useSyncRefresh();
  const findAccountAction = useFindAccountAction();
  const canSplit = useWindowDimensions().width >= SPLIT_BREAKPOINT;
  const { entries, callsToday } = useCallList();
  const followUps = listOpenFollowUps(useRecords('followUps'));
  const [view, setView] = useState<(typeof VIEWS)[number]>('toCall');

  const chosenAccountId = route.params?.accountId;
  const isChosenCalled = callsToday.some(call => call.accountId === chosenAccountId);
  const firstAccountIds = {
    toCall: entries[0]?.account.id,
    followUps: followUps[0]?.accountId,
    calledToday: callsToday[0]?.accountId,
  };
  // The pane moves on to the top of the call list once the chosen account leaves that list.
  const selectedAccountId =
    (view === 'toCall' && isChosenCalled ? undefined : chosenAccountId) ??
    firstAccountIds[view] ??
    firstAccountIds.toCall;
  const paneAccountId = canSplit ? selectedAccountId : undefined;
  const counts = {
    toCall: entries.length,
    followUps: followUps.length,
    calledToday: callsToday.length,
  };
  const openAccount = (accountId: string) =>
    canSplit
      ? navigation.setParams({ accountId })
      : navigation.navigate('AccountDetail', { accountId });

  return (
    <Screen title={t('calls.title')} isScrollable={false}>
      <View className="flex-1 flex-row">
        <View className={paneAccountId ? 'w-[420px]' : 'flex-1'}>
          <ScreenBody onRefresh={refreshRecords}>
            <ChipRow>
              {VIEWS.map(name => (
                <Chip
                  key={name}
                  label={t(`calls.views.${name}`)}
                  count={counts[name]}
                  isSelected={name === view}
                  onPress={() => setView(name)}
                />
              ))}
            </ChipRow>
            <UnloggedCalls />
            {view === 'toCall' && (
              <CallListRows
                entries={entries}
                selectedAccountId={paneAccountId}
                onOpen={openAccount}
                onCall={canSplit ? openAccount : undefined}
              />
            )}
            {view === 'followUps' &&
              (followUps.length > 0 ? (
                <FollowUpRows
                  followUps={followUps}
                  selectedAccountId={paneAccountId}
                  onOpen={openAccount}
                />
              ) : (
                <EmptyState
                  icon="bell-ring-outline"
                  title={t('calls.followUps.emptyTitle')}
                  message={t('calls.followUps.emptyMessage')}
                  action={findAccountAction}
                />
              ))}
            {view === 'calledToday' && <LoggedCallRows calls={callsToday} />}
          </ScreenBody>
        </View>
        {paneAccountId && (
          <View className="flex-1 border-l border-border">
            <SelectedAccount accountId={paneAccountId} />
          </View>
        )}
      </View>
    </Screen>
  );
}
