import type { AudioOutput } from '@/services/audio/AudioOutput';

import { BufferQueueStream } from './BufferQueueStream';
import type { DeviceMonitor } from './DeviceMonitor';
import type { SharedAudioContext } from './SharedAudioContext';

export function createAudioOutput(
  sharedContext: SharedAudioContext,
  deviceMonitor: DeviceMonitor,
): AudioOutput {
  return {
    async openStream(onChunkEnded, onError = () => undefined) {
      const { context, release } = await sharedContext.acquire(onError);
      return new BufferQueueStream(context, {
        onChunkEnded() {
          // The library discards an exception from any of its callbacks.
          try {
            deviceMonitor.pollIfDue();
            onChunkEnded();
          } catch (error) {
            onError(error);
          }
        },
        onDrained: release,
      });
    },
  };
}
