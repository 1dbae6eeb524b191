class FakeFilePlayer {
  status = { isPlaying: false, positionMs: 0 };
  isReleased = false;

  constructor(
    readonly uri,
    private listener,
    private fileStore,
    private audioInput,
  ) {}

  async play() {
    if (this.audioInput.activeSource !== null) {
      throw new Error('Capture must be stopped before playback');
    }
    if (this.fileStore.hasFile(this.uri)) {
      this.updateStatus({ isPlaying: true });
    } else {
      this.listener.onError(new Error(`No file at ${this.uri}`));
    }
  }

  pause() {
    this.updateStatus({ isPlaying: false });
  }

  async seekTo(positionMs) {
    this.updateStatus({ positionMs });
  }

  release() {
    this.status = { ...this.status, isPlaying: false };
    this.isReleased = true;
  }

  updateStatus(changes) {
    if (this.isReleased) {
      throw new Error('The player is released');
    }
    this.status = { ...this.status, ...changes };
    this.listener.onStatus(this.status);
  }
}

export class FakeAudioPlayback {
  /** Every player that was created, oldest first. */
  players = [];

  constructor(
    private fileStore,
    private audioInput,
  ) {}

  createPlayer(uri, listener) {
    const player = new FakeFilePlayer(
      uri,
      listener,
      this.fileStore,
      this.audioInput,
    );
    this.players.push(player);
    return player;
  }
}
