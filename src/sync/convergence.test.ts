import fc from 'fast-check';

import { STAND_IN_PASSWORD } from '../../dev/standIns/api/AuthStandIn';
import { createErrorReply, NETWORK_ERROR } from '../../dev/standIns/api/messages';
import { buildNote, USER_ID } from '../../testing/records';
import { advanceTime, RETRY_WINDOW_MS, startSyncSession } from '../../testing/syncSession';
import { getStore, launchController } from '../../testing/testSession';
import { buildCreateNoteWrite } from '../../testing/writes';
import { buildDeleteNoteWrite, buildUpdateNoteWrite } from '../features/notes/notes';
import { enqueueWrite, selectRecords, type SyncRootState, type Write } from '.';

jest.useFakeTimers();

const SEED = 20270110;
const RUN_COUNT = 100;
/** One below the number of 500 responses after which later writes may pass a write. */
const MAX_SERVER_ERRORS_PER_WRITE = 4;

const faultArbitrary = fc.constantFrom(
  'none',
  'none',
  'slowResponse',
  'lostRequest',
  'lostResponse',
  'serverError',
  'unavailable',
  'expiredToken',
);

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'create',
    'create',
    'update',
    'update',
    'delete',
    'remoteWrite',
    'scopeChange',
    'toggleNetwork',
    'expireSession',
    'restart',
  ),
  targetIndex: fc.nat(),
  pauseMs: fc.constantFrom(0, 0, 100, 1_000, 20_000),
});

type Fault = typeof faultArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function getTextsById(notes: readonly { id: string; text: string }[]) {
  return Object.fromEntries(notes.map(note => [note.id, note.text]));
}

async function runScenario(steps: Step[], faults: Fault[]) {
  const session = await startSyncSession();
  const { api, platform, appliedKeys } = session;
  let instance = { controller: session.controller, stop: session.stop };
  /** The notes that the user has written, as they must appear at every moment. */
  const expectedTexts = new Map<string, string>();
  const enqueuedKeys: string[] = [];
  const serverErrorCounts = new Map<string | undefined, number>();

  api.feed.maxPageSize = 3;
  api.interceptor = async ({ idempotencyKey }, handle) => {
    switch (faults.shift()) {
      case 'slowResponse': {
        const reply = await handle();
        await new Promise<void>(resolve => setTimeout(resolve, 500));
        return reply;
      }
      case 'lostRequest':
        return NETWORK_ERROR;
      case 'lostResponse':
        await handle();
        return NETWORK_ERROR;
      case 'serverError': {
        const count = (serverErrorCounts.get(idempotencyKey) ?? 0) + 1;
        serverErrorCounts.set(idempotencyKey, count);
        return createErrorReply(count <= MAX_SERVER_ERRORS_PER_WRITE ? 500 : 503, 'error');
      }
      case 'unavailable':
        return createErrorReply(503, 'unavailable');
      case 'expiredToken':
        api.auth.expireAccessTokens();
        return createErrorReply(401, idempotencyKey ? 'token_expired' : 'session_expired');
      default:
        return handle();
    }
  };

  const getState = (): SyncRootState => getStore(instance.controller).getState();
  const getShownTexts = () => getTextsById(selectRecords(getState(), 'notes'));
  async function enqueue(write: Write) {
    const saving = getStore(instance.controller).dispatch(enqueueWrite(write));
    enqueuedKeys.push(getState().sync.writes.slice(-1)[0].id);
    await saving;
  }

  async function runStep({ action, targetIndex }: Step, text: string) {
    const targetId = [...expectedTexts.keys()][targetIndex % expectedTexts.size];
    if (action === 'create') {
      const note = buildNote({ text });
      expectedTexts.set(note.id, text);
      await enqueue(buildCreateNoteWrite(note));
    } else if (action === 'update' && targetId) {
      expectedTexts.set(targetId, text);
      await enqueue(buildUpdateNoteWrite(targetId, text));
    } else if (action === 'delete' && targetId) {
      expectedTexts.delete(targetId);
      await enqueue(buildDeleteNoteWrite(targetId));
    } else if (action === 'remoteWrite') {
      api.feed.putRecords({ notes: [buildNote({ text: 'remote' })] });
      api.publishEvent({ type: 'data.changed' });
    } else if (action === 'scopeChange') {
      const remoteNote = api.feed.getRecords('notes').find(note => note.text === 'remote');
      api.feed.removeFromScope(remoteNote?.id ?? '');
      api.publishEvent({ type: 'data.changed' });
    } else if (action === 'toggleNetwork') {
      session.setOnline(!api.isReachable);
    } else if (action === 'expireSession') {
      api.auth.expireSession(USER_ID);
    } else if (action === 'restart') {
      instance.stop();
      instance = await launchController(api, platform);
    }
  }

  for (const [index, step] of steps.entries()) {
    await runStep(step, `text ${index}`);
    await advanceTime(step.pauseMs);
    const ownTexts = Object.entries(getShownTexts()).filter(([, text]) => text !== 'remote');
    expect(Object.fromEntries(ownTexts)).toEqual(Object.fromEntries(expectedTexts));
  }

  faults.length = 0;
  session.setOnline(true);
  await advanceTime(1_000);
  await instance.controller.unlock(STAND_IN_PASSWORD);
  await advanceTime(2 * RETRY_WINDOW_MS);

  expect(appliedKeys).toEqual(enqueuedKeys);
  expect(getState().sync.writes).toEqual([]);
  expect(getShownTexts()).toEqual(getTextsById(api.feed.getRecords('notes')));
  instance.stop();
}

test('under random faults, writes apply once and in order, and the replica converges', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
      fc.array(faultArbitrary, { maxLength: 60, size: 'max' }),
      (steps, faults) => runScenario(steps, [...faults]),
    ),
    { seed: SEED, numRuns: RUN_COUNT },
  );
}, 300_000);
