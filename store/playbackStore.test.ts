import { createFakeServices } from '@/test/fakes/createFakeServices';
import {
  answerQuestion,
  getAudioUri,
  recordSession,
} from '@/test/sessionFixtures';

import { createStores } from './createStores';
import { createPlaybackStore } from './playbackStore';

let app, uri, playback, players;

beforeEach(async () => {
  app = await createStores(createFakeServices());
  const session = await recordSession(app);
  uri = getAudioUri(app, session.id);
  playback = createPlaybackStore(app, uri, session.audioDurationMs);
  players = app.services.audioPlayback.players;
});

test.each([
  ['where the seek bar was left', 2000, 2000],
  ['at the beginning once it has ended', 5000, 0],
])('Play starts %s', async (_, seekMs, positionMs) => {
  playback.getState().seekTo(seekMs);
  await playback.getState().play();
  expect(players[0].status).toEqual({ isPlaying: true, positionMs });
});

test('two quick taps open one player, at the later position', async () => {
  await Promise.all([
    playback.getState().play(1000),
    playback.getState().play(3000),
  ]);
  expect(players).toMatchObject([
    { status: { isPlaying: true, positionMs: 3000 } },
  ]);
});

test('leaving before the player has opened plays nothing', async () => {
  const playing = playback.getState().play();
  playback.getState().release();
  await playing;
  expect(players).toEqual([]);
});

test.each([
  [true, 'idle'],
  [false, 'listening'],
])(
  'answering %s to "Stop decoding?" leaves the decoder %s',
  async (isConfirmed, status) => {
    await app.decoder.getState().start();
    await answerQuestion(app, playback.getState().play(), isConfirmed);
    expect(app.decoder.getState().status).toBe(status);
    expect(playback.getState().isPlaying).toBe(isConfirmed);
  },
);

test('a recording does not reach an adapter if the user declines', async () => {
  app.services.audioSession.setAdapterConnected(true);
  await answerQuestion(app, playback.getState().play(), false);
  expect(players).toEqual([]);
});

test.each([
  [
    'an adapter is connected',
    (audioSession) => audioSession.setAdapterConnected(true),
  ],
  ['a phone call begins', (audioSession) => audioSession.setInterrupted(true)],
])('playback stops and keeps its position when %s', async (_, causeEvent) => {
  await playback.getState().play(2000);
  causeEvent(app.services.audioSession);
  expect(players[0].isReleased).toBe(true);
  expect(playback.getState()).toMatchObject({
    isPlaying: false,
    positionMs: 2000,
  });
});

test('a file that cannot be played is reported', async () => {
  app.services.fileStore.deleteFile(uri);
  await playback.getState().play();
  expect(app.notices.getState().latestNotice.title).toBe(
    'Recording could not be played',
  );
});

test('a seek that fails because the user has left is not reported', async () => {
  await playback.getState().play();
  players[0].seekTo = () => Promise.reject(new Error('The player is released'));
  const playing = playback.getState().play(1000);
  playback.getState().release();
  await playing;
  expect(app.notices.getState().latestNotice).toBeNull();
});
