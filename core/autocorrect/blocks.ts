import { FRAME_MS } from '@/core/decoder/frames';
import { convertMsToSamples } from '@/core/dsp/sampleRate';

/** Interval of the baseband samples and of the features. */
export const FRAME_LENGTH = convertMsToSamples(FRAME_MS);

/** A block is the unit of work of every stage, and has one tone frequency. */
export const FRAMES_PER_BLOCK = 32;
export const BLOCK_MS = FRAMES_PER_BLOCK * FRAME_MS;
export const BLOCK_LENGTH = FRAMES_PER_BLOCK * FRAME_LENGTH;

/** Interval of the network's output: shorter than a dit at 50 WPM. */
export const STEP_MS = 20;
export const STEPS_PER_BLOCK = BLOCK_MS / STEP_MS;
