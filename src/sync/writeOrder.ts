import { getLane, type Lane, type QueuedWrite } from './writes';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Returns the ids that do not exist on the server until `write` is accepted. */
function getCreatedIds(write: QueuedWrite): string[] {
  return write.changes.length === 0
    ? [write.subject.id]
    : write.changes.filter(change => change.type === 'create').map(change => change.id);
}

/**
 * A set of unsent writes. A later write depends on the set if it has the subject of a member, or
 * if its request names a record that a member creates.
 */
class Blockers {
  private readonly subjectIds = new Set<string>();
  private readonly createdIds = new Set<string>();

  add(write: QueuedWrite): void {
    this.subjectIds.add(write.subject.id);
    getCreatedIds(write).forEach(id => this.createdIds.add(id));
  }

  blocks(write: QueuedWrite): boolean {
    if (this.subjectIds.has(write.subject.id)) {
      return true;
    }
    if (this.createdIds.size === 0) {
      return false;
    }
    const referencedIds = JSON.stringify(write.request).match(UUID_PATTERN) ?? [];
    return referencedIds.some(id => this.createdIds.has(id));
  }
}

/** Returns the first write of `lane` that depends on no unsent write and is not in `skippedIds`. */
export function findSendableWrite(
  writes: QueuedWrite[],
  lane: Lane,
  skippedIds?: ReadonlySet<string>,
): QueuedWrite | undefined {
  const blockers = new Blockers();
  for (const write of writes) {
    if (write.status === 'accepted') {
      continue;
    }
    const isCandidate =
      write.status === 'pending' && getLane(write) === lane && !skippedIds?.has(write.id);
    if (isCandidate && !blockers.blocks(write)) {
      return write;
    }
    blockers.add(write);
  }
  return undefined;
}

/** Returns the unsent writes that depend on `write`, directly or through each other. */
export function findDependentWrites(writes: QueuedWrite[], write: QueuedWrite): QueuedWrite[] {
  const blockers = new Blockers();
  blockers.add(write);
  const dependents: QueuedWrite[] = [];
  for (const candidate of writes.slice(writes.indexOf(write) + 1)) {
    if (candidate.status !== 'accepted' && blockers.blocks(candidate)) {
      blockers.add(candidate);
      dependents.push(candidate);
    }
  }
  return dependents;
}

/** Returns the writes that cannot succeed without `write`, because they need a record it creates. */
export function findOrphanedWrites(writes: QueuedWrite[], write: QueuedWrite): QueuedWrite[] {
  const missingIds = getCreatedIds(write);
  const orphans: QueuedWrite[] = [];
  for (const candidate of findDependentWrites(writes, write)) {
    const serializedRequest = JSON.stringify(candidate.request);
    if (missingIds.some(id => serializedRequest.includes(id))) {
      missingIds.push(...getCreatedIds(candidate));
      orphans.push(candidate);
    }
  }
  return orphans;
}
