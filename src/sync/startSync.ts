import type { ListenerMiddlewareInstance } from '@reduxjs/toolkit';

import type { Unsubscribe } from '../platform';
import { generatedApi } from '../services/generatedApi';
import { drainQueue } from './drainQueue';
import { TAGS_BY_EVENT } from './eventTags';
import { pullChanges } from './pullChanges';
import { RetryingTask } from './RetryingTask';
import type { SyncRootState } from './selectors';
import { realtimeEventReceived, syncRequested, type SyncState } from './syncSlice';
import type { SyncThunk } from './syncThunk';
import { findSendableWrite } from './writeOrder';
import type { Lane } from './writes';

const LANES: Lane[] = ['records', 'uploads'];

/** Keeps the queue draining and the replica current until the returned function is called. */
export function startSync(
  listeners: ListenerMiddlewareInstance<SyncRootState>,
): SyncThunk<Unsubscribe> {
  return (dispatch, getState, { syncStorage, platform }) => {
    const hasAcceptedWrite = () =>
      getState().sync.writes.some(({ status }) => status === 'accepted');
    const hasSendableWrite = (lane: Lane) => !!findSendableWrite(getState().sync.writes, lane);

    const createTask = (task: () => Promise<boolean>) =>
      new RetryingTask(task, error =>
        platform.crashReporter.recordError(new Error(`Sync task failed: ${error}`)),
      );
    const pullTask = createTask(() => dispatch(pullChanges()));
    const drainTasks = LANES.map(lane =>
      createTask(async () => {
        const isDrained = await dispatch(drainQueue(lane));
        if (hasAcceptedWrite()) {
          pullTask.schedule();
        }
        return isDrained;
      }),
    );
    const reloadTask = createTask(async () => {
      await syncStorage.reload({ dispatch, getState });
      return true;
    });
    const networkTasks = [...drainTasks, pullTask];
    const runAllNow = () => networkTasks.forEach(task => task.runNow());

    const onChange = (
      isMatch: (current: SyncState, previous: SyncState) => boolean,
      effect: () => void,
    ) =>
      listeners.startListening({
        predicate: (_action, current, previous) => isMatch(current.sync, previous.sync),
        effect,
      });

    const subscriptions = [
      listeners.startListening({ actionCreator: syncRequested, effect: runAllNow }),
      listeners.startListening({
        actionCreator: realtimeEventReceived,
        effect: ({ payload: event }) => {
          // Each accepted write echoes as an event. The one pull that ends the drain covers them all.
          const isMidDrain = hasAcceptedWrite() && hasSendableWrite('records');
          if (!isMidDrain) {
            pullTask.runNow();
          }
          dispatch(generatedApi.util.invalidateTags(TAGS_BY_EVENT[event.type]));
        },
      }),
      ...LANES.map((lane, index) =>
        onChange(
          (current, previous) => current.writes !== previous.writes && hasSendableWrite(lane),
          () => drainTasks[index].schedule(),
        ),
      ),
      // The pull is the probe: it retries for as long as the API is unreachable.
      onChange(
        (current, previous) => previous.isOnline && !current.isOnline,
        () => pullTask.schedule(),
      ),
      onChange(
        (current, previous) => previous.hasPullFailed && !current.hasPullFailed,
        () => drainTasks.forEach(task => task.runNow()),
      ),
      syncStorage.subscribeToOtherTabs(() => reloadTask.schedule()),
    ];
    runAllNow();

    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      [...networkTasks, reloadTask].forEach(task => task.stop());
    };
  };
}
