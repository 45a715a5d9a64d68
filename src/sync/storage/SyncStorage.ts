import type { UnknownAction } from '@reduxjs/toolkit';

import type { KeyValueStorage, Tabs, Unsubscribe } from '../../platform';
import type { SyncRootState } from '../selectors';
import { syncActions, type StoredChange, type SyncState } from '../syncSlice';
import type { QueuedWrite } from '../writes';
import { migrateStorage } from './migrations';
import { readPrefix } from './readPrefix';
import {
  readReplicaUpdate,
  removeUnusedSegments,
  writeReplicaUpdate,
  type ReplicaIndex,
} from './replicaLog';

const MANIFEST_KEY = 'manifest';
const WRITE_PREFIX = 'write/';
const DRAFT_PREFIX = 'draft/';

interface Manifest {
  /** Incremented by every commit, so that a tab can tell that another tab wrote. */
  revision: number;
  replicaIndex: ReplicaIndex | null;
}

export interface StoreAccess {
  getState(): SyncRootState;
  dispatch(action: UnknownAction): unknown;
}

/**
 * One user's replica, queue and drafts in device storage. Storage is the source of truth: a commit
 * takes a lock that all tabs share, loads what other tabs wrote, writes, and only then dispatches.
 */
export class SyncStorage {
  private manifest: Manifest = { revision: 0, replicaIndex: null };

  constructor(
    private readonly name: string,
    private readonly storage: KeyValueStorage,
    private readonly tabs: Tabs,
  ) {}

  /** Loads everything into `store`. Rejects if a read fails, and never treats that as empty. */
  load(store: StoreAccess): Promise<void> {
    return this.runExclusive('storage', async () => {
      await migrateStorage(this.storage);
      await this.loadChanges(store);
      store.dispatch(syncActions.draftsLoaded(await readPrefix(this.storage, DRAFT_PREFIX)));
    });
  }

  /** Loads what other tabs have committed. */
  reload(store: StoreAccess): Promise<void> {
    return this.runExclusive('storage', () => this.loadChanges(store));
  }

  /** Stores the change that `getChange` derives from the up-to-date state, then applies it. */
  commit(store: StoreAccess, getChange: (state: SyncState) => StoredChange): Promise<void> {
    return this.runExclusive('storage', async () => {
      await this.loadChanges(store);
      const state = store.getState().sync;
      const change = getChange(state);
      const { replicaUpdate, savedWrites = [], removedWriteIds = [] } = change;

      const previousIndex = this.manifest.replicaIndex;
      const replicaIndex = replicaUpdate
        ? await writeReplicaUpdate(this.storage, previousIndex, state.replica, replicaUpdate)
        : previousIndex;
      const manifest = { revision: this.manifest.revision + 1, replicaIndex };
      await this.storage.setMany({
        [MANIFEST_KEY]: JSON.stringify(manifest),
        ...Object.fromEntries(
          savedWrites.map(write => [WRITE_PREFIX + write.id, JSON.stringify(write)]),
        ),
      });
      if (removedWriteIds.length > 0) {
        await this.storage.removeMany(removedWriteIds.map(writeId => WRITE_PREFIX + writeId));
      }

      this.manifest = manifest;
      store.dispatch(syncActions.storageChanged(change));
      this.tabs.broadcast(this.name, 'committed');
      if (replicaIndex && replicaIndex.start !== previousIndex?.start) {
        await removeUnusedSegments(this.storage, replicaIndex);
      }
    });
  }

  /** Stores a draft, or removes it if `value` is undefined. */
  saveDraft(key: string, value: unknown): Promise<void> {
    return this.runExclusive('drafts', () =>
      value === undefined
        ? this.storage.removeItem(DRAFT_PREFIX + key)
        : this.storage.setItem(DRAFT_PREFIX + key, JSON.stringify(value)),
    );
  }

  subscribeToOtherTabs(listener: () => void): Unsubscribe {
    return this.tabs.subscribe(this.name, listener);
  }

  /** Runs `task` in one of this user's tabs at a time. */
  runExclusive<Result>(lockName: string, task: () => Promise<Result>): Promise<Result> {
    return this.tabs.runExclusive(`${this.name}/${lockName}`, task);
  }

  private async loadChanges(store: StoreAccess): Promise<void> {
    const serializedManifest = await this.storage.getItem(MANIFEST_KEY);
    const manifest: Manifest = serializedManifest ? JSON.parse(serializedManifest) : this.manifest;
    if (manifest.revision === this.manifest.revision) {
      return;
    }

    const writesById = await readPrefix<QueuedWrite>(this.storage, WRITE_PREFIX);
    const replicaUpdate =
      manifest.replicaIndex &&
      (await readReplicaUpdate(this.storage, manifest.replicaIndex, this.manifest.replicaIndex));
    const removedWriteIds = store
      .getState()
      .sync.writes.filter(write => write.status !== 'saving' && !(write.id in writesById))
      .map(write => write.id);

    // Without a readable replica the cursor stays null, and the next pull rebuilds it.
    this.manifest = { ...manifest, replicaIndex: replicaUpdate && manifest.replicaIndex };
    store.dispatch(
      syncActions.storageChanged({
        replicaUpdate: replicaUpdate ?? undefined,
        savedWrites: Object.values(writesById),
        removedWriteIds,
      }),
    );
  }
}
