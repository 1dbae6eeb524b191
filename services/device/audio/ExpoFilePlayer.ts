import {
  createAudioPlayer,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';

import type {
  FilePlayer,
  PlaybackListener,
} from '@/services/audio/AudioPlayback';

const STATUS_INTERVAL_MS = 200;

/**
 * expo-audio resumes by itself after a phone call or a stay in the background,
 * possibly into a radio that was connected meanwhile. The player is therefore
 * muted from each pause until `play`, and paused again if it resumes.
 */
export class ExpoFilePlayer implements FilePlayer {
  private readonly player: AudioPlayer;
  private readonly subscription: { remove(): void };
  private wasPlaying = false;
  private isPlayRequested = false;

  constructor(
    uri: string,
    private readonly listener: PlaybackListener,
    private readonly prepareSession?: () => Promise<void>,
  ) {
    this.player = createAudioPlayer(
      { uri },
      {
        updateInterval: STATUS_INTERVAL_MS,
        // Otherwise a pause deactivates the iOS session under a new capture.
        keepAudioSessionActive: true,
      },
    );
    this.subscription = this.player.addListener(
      'playbackStatusUpdate',
      (status) => this.handleStatus(status),
    );
  }

  async play(): Promise<void> {
    this.isPlayRequested = true;
    await this.prepareSession?.();
    // `pause` or `release` may have been called meanwhile.
    if (this.isPlayRequested) {
      this.player.muted = false;
      this.player.play();
    }
  }

  pause(): void {
    this.silencePlayer();
    // The library reports no pause of a player that had not yet started.
    this.reportStatus(this.player.currentTime);
  }

  seekTo(positionMs: number): Promise<void> {
    // The tolerances default to infinity on iOS.
    return this.player.seekTo(positionMs / 1000, 0, 0);
  }

  release(): void {
    this.subscription.remove();
    this.silencePlayer();
    // `remove` only unregisters the native player; `release` frees it.
    this.player.remove();
    this.player.release();
  }

  private handleStatus(status: AudioStatus): void {
    if (status.error) {
      this.listener.onError(new Error(`Playback failed: ${status.error}`));
      return;
    }
    // A status can be older than the last `play`, so the player confirms it.
    const hasPaused = this.wasPlaying && !status.playing && this.player.paused;
    const hasResumed = status.playing && !this.isPlayRequested;
    this.wasPlaying = status.playing;
    // Without a pause at the end, Android plays again at the next seek.
    if (hasPaused || hasResumed || status.didJustFinish) {
      this.silencePlayer();
    }
    this.reportStatus(status.currentTime);
  }

  private silencePlayer(): void {
    this.isPlayRequested = false;
    this.wasPlaying = false;
    this.player.muted = true;
    this.player.pause();
  }

  private reportStatus(positionS: number): void {
    this.listener.onStatus({
      isPlaying: this.isPlayRequested,
      positionMs: positionS * 1000,
    });
  }
}
