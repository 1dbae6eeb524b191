import type {
  KeyedOscillator,
  SidetoneOptions,
} from '@/services/audio/Sidetone';

import { CLOSE_DURATION_S } from './closeRamp';

/** An edge is 96 % complete after 5 ms, the length of a sent mark's ramp. */
const EDGE_TIME_CONSTANT_S = 0.0015;
/** An event that the audio thread has passed starts in mid-edge, which clicks. */
const SCHEDULING_LEAD_S = 0.008;

/** The parts of Web Audio that the library and a browser have in common. */
interface ToneNodes {
  context: { readonly currentTime: number };
  oscillator: {
    frequency: { value: number };
    start(): void;
    stop(timeS: number): void;
  };
  gain: {
    value: number;
    setTargetAtTime(target: number, timeS: number, constantS: number): unknown;
    cancelScheduledValues(timeS: number): unknown;
  };
}

/**
 * Keys connected nodes by their gain. `releaseNodes` must wait for the
 * oscillator to end, and then disconnect them.
 */
export function startKeyedOscillator(
  { context, oscillator, gain }: ToneNodes,
  { toneHz, level }: SidetoneOptions,
  releaseNodes: () => Promise<void>,
): KeyedOscillator {
  const getEarliestTimeS = () => context.currentTime + SCHEDULING_LEAD_S;
  gain.value = 0;
  oscillator.frequency.value = toneHz;
  oscillator.start();

  return {
    getEarliestTimeMs: () => 1000 * getEarliestTimeS(),

    setKeyed(isKeyed, timeMs) {
      gain.setTargetAtTime(
        isKeyed ? level : 0,
        timeMs / 1000,
        EDGE_TIME_CONSTANT_S,
      );
    },

    close() {
      const timeS = getEarliestTimeS();
      gain.cancelScheduledValues(timeS);
      gain.setTargetAtTime(0, timeS, EDGE_TIME_CONSTANT_S);
      oscillator.stop(timeS + CLOSE_DURATION_S);
      return releaseNodes();
    },
  };
}
