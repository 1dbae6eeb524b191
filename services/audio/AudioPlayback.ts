export interface PlaybackStatus {
  isPlaying: boolean;
  positionMs: number;
}

export interface PlaybackListener {
  /** Called several times a second while playing, and at each pause or end. */
  onStatus(status: PlaybackStatus): void;
  onError(error: Error): void;
}

/** No method may be called after `release`. */
export interface FilePlayer {
  play(): Promise<void>;
  pause(): void;
  seekTo(positionMs: number): Promise<void>;
  release(): void;
}

export interface AudioPlayback {
  /** Capture must be stopped while the player plays. */
  createPlayer(uri: string, listener: PlaybackListener): FilePlayer;
}
