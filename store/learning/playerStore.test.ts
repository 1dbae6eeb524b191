import { createLearningHarness } from '@/test/learningFixtures';

let stores, services, clock, player, getPlayedMarksMs, answerDialog;

beforeEach(async () => {
  ({ stores, services, clock, player, getPlayedMarksMs, answerDialog } =
    await createLearningHarness());
});

async function playText(text, elapsedMs = 1000) {
  void player.getState().playText(text);
  await clock.advance(elapsedMs);
}

test('plays at the speed of Learn, whatever the on-air speed is', async () => {
  stores.settings.getState().updateSettings({ wpm: 35 });

  await playText('K');

  expect(getPlayedMarksMs()).toEqual([180, 60, 180]);
});

test('Farnsworth gaps give the overall speed', () => {
  const { symbols } = player.getState().keyText('PARIS E');

  expect(symbols.at(-1).startMs).toBeCloseTo(60_000 / 10);
});

test('the speeds of Learn leave the on-air settings as they are', async () => {
  const onAirJson = await services.settingsStorage.getItem('settings');

  stores.learningSettings
    .getState()
    .updateSettings({ characterWpm: 30, overallWpm: 5, toneHz: 500 });

  expect(await services.settingsStorage.getItem('settings')).toBe(onAirJson);
});

test('a new sound replaces the one that is playing', async () => {
  await playText('0', 320);

  await playText('E');

  expect([getPlayedMarksMs(0), getPlayedMarksMs(1)]).toEqual([[180], [60]]);
});

test('nothing reaches an adapter if the user declines', async () => {
  services.audioSession.setAdapterConnected(true);

  await playText('K');
  await answerDialog(false);

  expect(services.audioOutput.streams).toEqual([]);
  expect(player.getState().soundId).toBeNull();
});

test('consent lasts until the adapter changes', async () => {
  services.audioSession.setAdapterConnected(true);
  await playText('K');
  await answerDialog(true);

  await playText('M');
  services.audioSession.setAdapterConnected(false);
  services.audioSession.setAdapterConnected(true);
  await playText('U');

  expect(services.audioOutput.streams).toHaveLength(2);
});

test.each([
  ['an adapter', () => services.audioSession.setAdapterConnected(true)],
  ['a phone call', () => services.audioSession.setInterrupted(true)],
  ['leaving the app', () => services.appLifecycle.setForeground(false)],
  ['leaving the screen', () => player.getState().releaseOutput()],
])('%s stops the sound and releases everything', async (_, interrupt) => {
  await playText('0', 320);

  interrupt();
  await clock.advance(2000);

  expect(getPlayedMarksMs()).toEqual([180]);
  expect(services.audioSession.focusHolderCount).toBe(0);
  expect(services.keepAwake.activeTags.size).toBe(0);
});

test('a sound that cannot play gives a notice, and a later one plays', async () => {
  services.audioSession.setInterrupted(true);
  await playText('K');
  services.audioSession.setInterrupted(false);

  await playText('E');

  expect(stores.notices.getState().latestNotice.kind).toBe('error');
  expect(getPlayedMarksMs()).toEqual([60]);
});

test.each([
  [true, 'idle', 1],
  [false, 'listening', 0],
])(
  'a session never hears an exercise: answering %s leaves it %s',
  async (isConfirmed, expectedStatus, expectedStreamCount) => {
    await stores.decoder.getState().start();

    await playText('K');
    await answerDialog(isConfirmed);

    expect(stores.decoder.getState().status).toBe(expectedStatus);
    expect(services.audioOutput.streams).toHaveLength(expectedStreamCount);
  },
);
