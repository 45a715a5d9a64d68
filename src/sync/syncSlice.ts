import { createAction, createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';

import type { RealtimeEvent } from '../services/RealtimeConnection';
import { applyEntries, type Replica, type ReplicaEntry } from './records';
import type { QueuedWrite } from './writes';

export interface PullProgress {
  receivedCount: number;
  totalCount: number;
}

export interface SyncState {
  /** The server's records as of `cursor`. */
  replica: Replica;
  /** Null until the first sync is stored. */
  cursor: string | null;
  lastPulledAt: string | null;
  /** In the order of creation. */
  writes: QueuedWrite[];
  drafts: Record<string, unknown>;
  isOnline: boolean;
  /** Set during a full sync. */
  pullProgress: PullProgress | null;
  hasPullFailed: boolean;
}

export interface ReplicaUpdate {
  /** True if `entries` replace the replica. */
  isReset: boolean;
  entries: ReplicaEntry[];
  cursor: string;
  pulledAt: string;
}

export interface StoredChange {
  replicaUpdate?: ReplicaUpdate;
  savedWrites?: QueuedWrite[];
  removedWriteIds?: string[];
}

const initialSyncState: SyncState = {
  replica: {},
  cursor: null,
  lastPulledAt: null,
  writes: [],
  drafts: {},
  isOnline: true,
  pullProgress: null,
  hasPullFailed: false,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState: initialSyncState,
  reducers: {
    writeCreated(state, { payload }: PayloadAction<QueuedWrite>) {
      state.writes.push(payload);
    },
    writeSaveFailed(state, { payload: writeId }: PayloadAction<string>) {
      state.writes = state.writes.filter(write => write.id !== writeId);
    },
    /** One action for the replica and the queue, so that no render sees a record in neither. */
    storageChanged(state, { payload }: PayloadAction<StoredChange>) {
      const { replicaUpdate, savedWrites = [], removedWriteIds = [] } = payload;
      const { replica, writes } = original(state) ?? state;
      if (replicaUpdate) {
        const { isReset, entries } = replicaUpdate;
        // Immer does not traverse a frozen value, which saves it a visit to every record.
        state.replica = freeze(applyEntries(isReset ? {} : replica, entries));
        state.cursor = replicaUpdate.cursor;
        state.lastPulledAt = replicaUpdate.pulledAt;
      }
      if (savedWrites.length > 0 || removedWriteIds.length > 0) {
        const writesById = new Map([...writes, ...savedWrites].map(write => [write.id, write]));
        removedWriteIds.forEach(writeId => writesById.delete(writeId));
        state.writes = [...writesById.values()].sort((a, b) => a.sequence - b.sequence);
      }
    },
    draftsLoaded(state, { payload }: PayloadAction<Record<string, unknown>>) {
      state.drafts = payload;
    },
    draftChanged(state, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      state.drafts[payload.key] = payload.value;
    },
    draftRemoved(state, { payload: key }: PayloadAction<string>) {
      delete state.drafts[key];
    },
    reachabilityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    pullProgressed(state, { payload }: PayloadAction<PullProgress>) {
      state.pullProgress = payload;
      state.hasPullFailed = false;
    },
    pullSucceeded(state) {
      state.pullProgress = null;
      state.hasPullFailed = false;
    },
    pullFailed(state) {
      state.hasPullFailed = true;
    },
  },
});

export const syncActions = syncSlice.actions;

/** Sends pending writes and pulls now, without waiting for a backoff delay. */
export const syncRequested = createAction('sync/syncRequested');

export const realtimeEventReceived = createAction<RealtimeEvent>('sync/realtimeEventReceived');
