import type { Tabs } from './interfaces/system';

/** Returns a `runExclusive` that serialises the tasks of each lock within one JavaScript runtime. */
export function createInProcessLocks(): Tabs['runExclusive'] {
  const lastTaskByLock = new Map<string, Promise<unknown>>();

  return (lockName, task) => {
    const previousTask = lastTaskByLock.get(lockName) ?? Promise.resolve();
    const result = previousTask.then(task);
    lastTaskByLock.set(lockName, Promise.allSettled([result]));
    return result;
  };
}
