import { createAudioPlayer } from 'expo-audio';

import { flushPromises } from '@/test/flushPromises';

import { ExpoFilePlayer } from './ExpoFilePlayer';

jest.mock('expo-audio', () => jest.requireActual('@/test/libraries/expoAudio'));

let listener, player, nativePlayer;

beforeEach(async () => {
  listener = { onStatus: jest.fn(), onError: jest.fn() };
  player = new ExpoFilePlayer('file:///session.wav', listener);
  nativePlayer = createAudioPlayer.mock.results.at(-1).value;
  await player.play();
  await flushPromises();
});

test('seeks exactly and reports the position in milliseconds', async () => {
  await player.seekTo(2500);
  await flushPromises();

  expect(listener.onStatus).toHaveBeenLastCalledWith({
    isPlaying: true,
    positionMs: 2500,
  });
});

test('reports a pause by the system', async () => {
  nativePlayer.pause();
  await flushPromises();

  expect(listener.onStatus).toHaveBeenLastCalledWith({
    isPlaying: false,
    positionMs: 0,
  });
});

test('stays silent when the library resumes by itself', async () => {
  nativePlayer.pause();
  await flushPromises();

  nativePlayer.play();
  const wasMuted = nativePlayer.muted;
  await flushPromises();

  expect(wasMuted).toBe(true);
  expect(nativePlayer.paused).toBe(true);
});

test('is audible after a pause and an immediate play', async () => {
  player.pause();
  await player.play();
  await flushPromises();

  expect(nativePlayer).toMatchObject({ paused: false, muted: false });
});

test('a seek after the end does not start playback', async () => {
  nativePlayer.finishPlayback();
  await flushPromises();
  listener.onStatus.mockClear();

  await player.seekTo(1000);
  await flushPromises();

  expect(listener.onStatus.mock.calls).toEqual([
    [{ isPlaying: false, positionMs: 1000 }],
  ]);
});

test('reports a playback error', async () => {
  nativePlayer.emitStatus({ error: 'Source error' });
  await flushPromises();

  expect(listener.onError).toHaveBeenCalledWith(
    new Error('Playback failed: Source error'),
  );
});

test('release frees the native player and reports nothing more', async () => {
  listener.onStatus.mockClear();

  player.release();
  await flushPromises();

  expect(nativePlayer).toMatchObject({ isRegistered: false, isReleased: true });
  expect(listener.onStatus).not.toHaveBeenCalled();
});
