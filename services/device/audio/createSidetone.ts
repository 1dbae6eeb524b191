import type { OscillatorNode } from 'react-native-audio-api';

import type { Sidetone } from '@/services/audio/Sidetone';

import { CLOSE_DURATION_S } from './closeRamp';
import type { SharedAudioContext } from './SharedAudioContext';
import { startKeyedOscillator } from './startKeyedOscillator';

export function createSidetone(sharedContext: SharedAudioContext): Sidetone {
  return {
    async open(options, onError) {
      const { context, release } = await sharedContext.acquire(onError);
      const oscillator = context.createOscillator();
      const output = context.createGain();
      oscillator.connect(output);
      output.connect(context.destination);
      return startKeyedOscillator(
        { context, oscillator, gain: output.gain },
        options,
        async () => {
          await waitUntilEnded(oscillator);
          oscillator.onEnded = null;
          oscillator.disconnect();
          output.disconnect();
          await release();
        },
      );
    },
  };
}

/**
 * Waits on two clocks: Android suspends timers in the background, and iOS stops
 * the audio clock during an interruption.
 */
function waitUntilEnded(oscillator: OscillatorNode): Promise<void> {
  return new Promise((resolve) => {
    setTimeout(resolve, 2 * CLOSE_DURATION_S * 1000);
    oscillator.onEnded = () => resolve();
  });
}
