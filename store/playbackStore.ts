import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  FilePlayer,
  PlaybackStatus,
} from '@/services/audio/AudioPlayback';
import { watchOutput, type OutputEvent } from '@/services/sending/watchOutput';
import type { Unsubscribe } from '@/services/system/Unsubscribe';

import { confirmSpeakerOutput } from './confirmSpeakerOutput';
import type { Stores } from './createStores';

/** A player that has ended can report a position this far before the end. */
const END_TOLERANCE_MS = 250;

interface PlaybackState extends PlaybackStatus {
  /** Plays from `fromMs`, or from the current position. Never rejects. */
  play(fromMs?: number): Promise<void>;
  pause(): void;
  seekTo(positionMs: number): void;
  /** Frees the player and keeps the position. `play` opens another. */
  release(): void;
}

export type PlaybackStore = StoreApi<PlaybackState>;

/** Plays one recording. The player is opened by the first `play`. */
export function createPlaybackStore(
  stores: Stores,
  uri: string,
  durationMs: number,
): PlaybackStore {
  const { services, notices } = stores;
  let player: FilePlayer | null = null;
  let stopWatching: Unsubscribe | null = null;
  /** Identifies the `play` that may still act when it resumes from an await. */
  let currentRequest: object | null = null;

  const store = createStore<PlaybackState>(() => ({
    isPlaying: false,
    positionMs: 0,
    async play(fromMs = getResumePositionMs()) {
      const request = (currentRequest = {});
      await playFrom(fromMs, request).catch(() => {
        if (request === currentRequest) {
          handleError();
        }
      });
    },
    pause() {
      currentRequest = null;
      player?.pause();
    },
    seekTo(positionMs) {
      store.setState({ positionMs });
      // A seek that `release` interrupts is not a failure.
      player?.seekTo(positionMs).catch(() => player && handleError());
    },
    release,
  }));

  function getResumePositionMs(): number {
    const { positionMs } = store.getState();
    return positionMs < durationMs - END_TOLERANCE_MS ? positionMs : 0;
  }

  async function playFrom(positionMs: number, request: object): Promise<void> {
    if (player === null) {
      const isAllowed = await acquireAudioOutput(stores);
      const devices = await services.audioSession.getDevices();
      if (!isAllowed || request !== currentRequest) {
        return;
      }
      stopWatching = watchOutput(services, devices, handleOutputEvent);
      player = services.audioPlayback.createPlayer(uri, {
        onStatus: (status) => store.setState(status),
        onError: handleError,
      });
    }
    await player.seekTo(positionMs);
    if (request === currentRequest) {
      await player.play();
    }
  }

  function release(): void {
    stopWatching?.();
    player?.release();
    stopWatching = player = currentRequest = null;
    store.setState({ isPlaying: false });
  }

  function handleOutputEvent(event: OutputEvent): void {
    if (event === 'adapterConnected' && store.getState().isPlaying) {
      notices.getState().showNotice({
        kind: 'warning',
        title: 'Playback stopped',
        message:
          'An adapter was connected, and the radio could have sent the recording.',
      });
    }
    release();
  }

  function handleError(): void {
    release();
    notices.getState().showNotice({
      kind: 'error',
      title: 'Recording could not be played',
      message: 'The file may be damaged, or another app is using the audio.',
    });
  }

  return store;
}

/** Playback shares the audio session with capture and sending, so both stop. */
async function acquireAudioOutput(stores: Stores): Promise<boolean> {
  const { confirmations, decoder, sender } = stores;
  const mayStopDecoding =
    decoder.getState().sessionId === null ||
    (await confirmations.getState().requestConfirmation({
      title: 'Stop decoding?',
      message:
        'A recording cannot play while Zerobeat is listening. The current session will be saved.',
      confirmLabel: 'Stop and play',
    }));
  if (!mayStopDecoding) {
    return false;
  }
  await sender.getState().stop();
  await decoder.getState().stop();
  return confirmSpeakerOutput(stores);
}
