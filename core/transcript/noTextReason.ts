import { MAX_TONE_HZ, MIN_TONE_HZ } from '@/core/decoder/passband';

/** Why no text was decoded. A session stores it. */
export type NoTextReason =
  | 'silence'
  | 'clipping'
  | 'steadyTone'
  | 'toneOutOfRange'
  | 'notMorse'
  | 'noise';

/** Each wording suits live input and a recording. */
export const NO_TEXT_EXPLANATIONS: Record<
  NoTextReason,
  { title: string; message: string }
> = {
  silence: {
    title: 'No sound',
    message:
      'The audio is silent. Check the volume of its source, and any cable.',
  },
  clipping: {
    title: 'Too loud',
    message:
      'The audio is distorted. Turn its source down, or move away from it.',
  },
  steadyTone: {
    title: 'A steady tone',
    message:
      'The tone never breaks into dits and dahs. It may be a carrier or hum.',
  },
  toneOutOfRange: {
    title: 'Tone out of range',
    message: `Zerobeat copies tones from ${MIN_TONE_HZ} to ${MAX_TONE_HZ} Hz. About 700 Hz is best.`,
  },
  notMorse: {
    title: 'Not Morse',
    message:
      'There is a signal, but it lacks Morse timing. It may be speech, music or a data mode.',
  },
  noise: {
    title: 'No Morse found',
    message:
      'No tone stands out. Tune to a signal, or move closer to the speaker.',
  },
};
