import { OPEN_CONTACTS } from '@/core/learning/keying/IambicKeyer';
import { listDurations } from '@/core/learning/keying/marks';
import { KEY_TIMEOUT_MS } from '@/services/learning/ScreenKey';
import { simulateSignal } from '@/simulation/simulateSignal';
import { createLearningHarness, simulateFist } from '@/test/learningFixtures';

import { createAttemptStore } from './attemptStore';
import { createKeyStore } from './keyStore';

const DIT_CONTACT = { dit: true, dah: false };
/** Touch timestamps have an origin of their own. */
const TOUCH_ORIGIN_MS = 5_000_000;

let harness, services, clock, attempt, key;

beforeEach(async () => {
  harness = await createLearningHarness({ keyerWpm: 12 });
  ({ services, clock } = harness);
  attempt = createAttemptStore(
    harness.stores,
    harness.player,
    harness.progress,
  );
});

async function openKey(keyType) {
  key = createKeyStore(harness.stores, harness.player, attempt, keyType);
  void key.getState().open();
  await clock.advance(0);
}

function touch(contacts, ageMs = 0) {
  const touchMs = TOUCH_ORIGIN_MS + clock.getMonotonicMs() - ageMs;
  key.getState().setContacts(contacts, touchMs);
}

async function keyDurations(durationsMs) {
  for (const [index, durationMs] of durationsMs.entries()) {
    touch(index % 2 === 0 ? DIT_CONTACT : OPEN_CONTACTS);
    await clock.advance(durationMs);
  }
  touch(OPEN_CONTACTS);
}

function getSidetoneDurations() {
  return listDurations(services.sidetone.oscillators[0].marks);
}

describe('the straight key', () => {
  beforeEach(() => openKey('straight'));

  test('waits for the first mark, and reviews the prompt after a pause', async () => {
    const { prompt } = attempt.getState();
    await clock.advance(600_000);

    await keyDurations(simulateFist(prompt));
    await clock.advance(1500);

    expect(attempt.getState().review).toMatchObject({
      copy: prompt,
      fault: null,
    });
  });

  test('prompts grow from one group to two once one is copied', async () => {
    attempt.getState().selectPromptKind('groups');
    const firstPrompt = attempt.getState().prompt;
    await keyDurations(simulateFist(firstPrompt));
    await clock.advance(1500);

    attempt.getState().renewPrompt();

    expect(firstPrompt.split(' ')).toHaveLength(1);
    expect(attempt.getState().prompt.split(' ')).toHaveLength(2);
  });

  test('a second attempt holds none of the first', async () => {
    await keyDurations([300]);
    await clock.advance(6000);

    await keyDurations([100]);

    expect(attempt.getState().review).toBeNull();
    expect(listDurations(attempt.getState().marks)).toEqual([100]);
  });

  test('events that arrive together keep their own timing, also in sound', () => {
    clock.stall(400);

    touch(DIT_CONTACT, 330);
    touch(OPEN_CONTACTS, 250);

    expect(listDurations(attempt.getState().marks)).toEqual([80]);
    expect(getSidetoneDurations()).toEqual([80]);
  });

  test('releases after a timeout, and counts no mark', async () => {
    await keyDurations([3 * KEY_TIMEOUT_MS]);

    expect(getSidetoneDurations()).toEqual([KEY_TIMEOUT_MS]);
    expect(attempt.getState().marks).toEqual([]);
  });

  test.each([
    ['playAttempt', [100, 210]],
    ['playIdeal', [100, 300]],
  ])('%s plays its own timing', async (action, expected) => {
    attempt.setState({ prompt: 'A' });
    await keyDurations([100, 100, 210]);
    attempt.getState().finish();

    attempt.getState()[action]();
    await clock.advance(1000);

    expect(harness.getPlayedMarksMs()).toEqual(expected);
  });
});

describe('the paddles', () => {
  beforeEach(() => openKey('paddles'));

  test('late timers do not change the rhythm of the sidetone', async () => {
    touch(DIT_CONTACT);
    for (const stallMs of [225, 190]) {
      clock.stall(stallMs);
      await clock.advance(0);
    }
    touch(OPEN_CONTACTS);
    await clock.advance(1000);

    expect(getSidetoneDurations()).toEqual([100, 100, 100, 100, 100]);
  });

  test('a release that arrives late adds no element', async () => {
    touch(DIT_CONTACT);
    clock.stall(700);

    touch(OPEN_CONTACTS, 650);
    await clock.advance(1000);

    expect(attempt.getState().marks).toHaveLength(1);
  });

  test('release after a timeout', async () => {
    await keyDurations([3 * KEY_TIMEOUT_MS]);

    const { marks } = services.sidetone.oscillators[0];
    expect(marks.at(-1).endMs).toBeCloseTo(KEY_TIMEOUT_MS, -3);
  });
});

describe.each(['straight', 'paddles'])('a held %s key', (keyType) => {
  test.each([
    ['a route change', () => services.audioSession.setAdapterConnected(true)],
    ['a phone call', () => services.audioSession.setInterrupted(true)],
    ['leaving the app', () => services.appLifecycle.setForeground(false)],
    ['leaving the screen', () => key.getState().close()],
    ['a stalled output', () => services.sidetone.oscillators[0].emitError()],
  ])('is released by %s', async (_, interrupt) => {
    await openKey(keyType);
    touch(DIT_CONTACT);
    await clock.advance(90);

    interrupt();
    await clock.advance(1000);

    expect(services.sidetone.oscillators[0].marks).toMatchObject([
      { endMs: 90 },
    ]);
    expect(key.getState().status).toBe('closed');
  });
});

test('the sidetone does not reach an adapter if the user declines', async () => {
  services.audioSession.setAdapterConnected(true);

  await openKey('straight');
  await harness.answerDialog(false);

  expect(services.sidetone.oscillators).toEqual([]);
  expect(key.getState().status).toBe('closed');
});

describe("the learner's own key", () => {
  const sendPrompt = () =>
    services.audioInput.playAudio(
      simulateSignal({
        text: 'CQ TEST',
        wpm: 18,
        toneHz: 800,
        sampleRateHz: 16_000,
        snrDb: 25,
        tailMs: 2000,
      }),
    );

  beforeEach(() => attempt.setState({ prompt: 'CQ TEST' }));

  test('is heard and measured, with no session or recording', async () => {
    await openKey('external');

    await sendPrompt();

    expect(attempt.getState().review).toMatchObject({
      copy: 'CQ TEST',
      analysis: { wpm: expect.closeTo(18, 0), dahRatio: expect.closeTo(3, 1) },
    });
    expect(
      await harness.stores.database.getRows('SELECT id FROM Session'),
    ).toEqual([]);
    expect(services.fileStore.listFiles('recordings')).toEqual([]);
  });

  test('is heard through an adapter, with no sound sent to it', async () => {
    services.audioSession.setAdapterConnected(true);

    await openKey('external');

    expect(services.audioInput.activeSource).toBe('adapter');
    expect(services.sidetone.oscillators).toEqual([]);
  });

  test("does not take the app's own playback for an attempt", async () => {
    await openKey('external');

    attempt.getState().playIdeal();
    await sendPrompt();

    expect(attempt.getState()).toMatchObject({ marks: [], review: null });
  });

  test('releases the microphone when the user leaves the app', async () => {
    await openKey('external');

    services.appLifecycle.setForeground(false);
    await clock.advance(0);

    expect(services.audioInput.activeSource).toBeNull();
    expect(services.keepAwake.activeTags.size).toBe(0);
  });

  test('starts once a refused microphone has been allowed', async () => {
    services.audioInput.isPermissionAllowed = false;
    await openKey('external');
    const refusedStatus = key.getState().status;

    services.appLifecycle.setForeground(false);
    services.audioInput.isPermissionAllowed = true;
    services.appLifecycle.setForeground(true);
    await clock.advance(0);

    expect([refusedStatus, key.getState().status]).toEqual([
      'permissionDenied',
      'ready',
    ]);
  });
});
