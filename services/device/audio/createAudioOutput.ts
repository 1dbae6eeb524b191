import { AudioContext } from 'react-native-audio-api';

import type { AudioOutput } from '@/services/audio/AudioOutput';

import type { AudioFocus } from './AudioFocus';
import { BufferQueueStream } from './BufferQueueStream';
import type { DeviceMonitor } from './DeviceMonitor';

/**
 * Each stream has its own context, at the rate of the current route. A shared
 * one would not stay suspended: Android restarts it after a route change.
 */
export function createAudioOutput(
  focus: AudioFocus,
  deviceMonitor: DeviceMonitor,
): AudioOutput {
  return {
    async openStream(onChunkEnded) {
      await focus.acquire('output');
      let context: AudioContext | undefined;

      async function releaseOutput() {
        await context?.close();
        await focus.release('output');
      }

      try {
        // A new iOS category can move the output. Listeners learn of that
        // before any audio is played.
        await deviceMonitor.refreshDevices();
        context = new AudioContext();
        // Unlike starting a source, this reports a failure of the output.
        await context.resume();
        return new BufferQueueStream(context, {
          onChunkEnded() {
            deviceMonitor.pollIfDue();
            onChunkEnded();
          },
          onDrained: releaseOutput,
        });
      } catch (error) {
        await releaseOutput();
        throw error;
      }
    },
  };
}
