import type { Sidetone } from '@/services/audio/Sidetone';
import { startKeyedOscillator } from '@/services/device/audio/startKeyedOscillator';

export const browserSidetone: Sidetone = {
  async open(options) {
    const context = new AudioContext({ latencyHint: 'interactive' });
    const oscillator = new OscillatorNode(context);
    const output = new GainNode(context);
    oscillator.connect(output).connect(context.destination);
    return startKeyedOscillator(
      { context, oscillator, gain: output.gain },
      options,
      async () => {
        await new Promise((resolve) => (oscillator.onended = resolve));
        await context.close();
      },
    );
  },
};
