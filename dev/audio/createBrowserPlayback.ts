import type { BrowserFileStore } from '@/dev/files/BrowserFileStore';
import type {
  AudioPlayback,
  PlaybackListener,
} from '@/services/audio/AudioPlayback';
import { ExpoFilePlayer } from '@/services/device/audio/ExpoFilePlayer';

/** The phone's player, reading each file through an object URL. */
export function createBrowserPlayback(
  fileStore: BrowserFileStore,
): AudioPlayback {
  return {
    createPlayer: (uri, listener) =>
      new ObjectUrlPlayer(
        URL.createObjectURL(fileStore.readFile(uri)),
        listener,
      ),
  };
}

class ObjectUrlPlayer extends ExpoFilePlayer {
  constructor(
    private readonly url: string,
    listener: PlaybackListener,
  ) {
    super(url, listener);
  }

  override release(): void {
    super.release();
    URL.revokeObjectURL(this.url);
  }
}
