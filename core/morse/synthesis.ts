import { countEndedIntervals, type Mark } from './keying';

/** Length of the raised-cosine edges that keep the tone free of key clicks. */
const RAMP_MS = 5;

/** Mono PCM that is computed on demand and never held whole. */
export interface PcmSource {
  sampleCount: number;
  renderSamples(startIndex: number, sampleCount: number): Float32Array;
  /** Lets a source that is still being written increase its `sampleCount`. */
  extend?(playedMs: number): void;
}

interface ToneOptions {
  toneHz: number;
  /** Peak amplitude as a fraction of full scale. */
  level: number;
  sampleRateHz: number;
}

function getRampGain(msFromEdge: number): number {
  return 0.5 - 0.5 * Math.cos((Math.PI * msFromEdge) / RAMP_MS);
}

/**
 * Writes the part of `mark` that falls in `chunk`. The rise begins at key-down
 * and the fall at key-up, so the mark has its nominal length at half amplitude.
 */
function renderMark(
  chunk: Float32Array,
  chunkStartIndex: number,
  mark: Mark,
  { toneHz, level, sampleRateHz }: ToneOptions,
): void {
  const msPerSample = 1000 / sampleRateHz;
  const radiansPerSample = (2 * Math.PI * toneHz) / sampleRateHz;
  const riseStartMs = mark.startMs;
  const fallEndMs = mark.endMs + RAMP_MS;
  const startIndex = Math.max(
    chunkStartIndex,
    Math.ceil(riseStartMs / msPerSample),
  );
  const endIndex = Math.min(
    chunkStartIndex + chunk.length,
    Math.ceil(fallEndMs / msPerSample),
  );
  // sin(x + w) = 2 cos(w) sin(x) − sin(x − w) saves a call for each sample.
  const coefficient = 2 * Math.cos(radiansPerSample);
  let previousSine = Math.sin((startIndex - 1) * radiansPerSample);
  let sine = Math.sin(startIndex * radiansPerSample);
  for (let index = startIndex; index < endIndex; index++) {
    const timeMs = index * msPerSample;
    const msFromEdge = Math.min(timeMs - riseStartMs, fallEndMs - timeMs);
    const gain = msFromEdge < RAMP_MS ? getRampGain(msFromEdge) : 1;
    chunk[index - chunkStartIndex] = level * gain * sine;
    const nextSine = coefficient * sine - previousSine;
    previousSine = sine;
    sine = nextSine;
  }
}

/** Returns a sine tone keyed by `marks`, which must be in ascending order. */
export function createToneSource(
  marks: readonly Mark[],
  options: ToneOptions,
): PcmSource {
  const samplesPerMs = options.sampleRateHz / 1000;
  const lastKeyUpMs = marks[marks.length - 1]?.endMs ?? 0;
  return {
    sampleCount: Math.round((lastKeyUpMs + RAMP_MS) * samplesPerMs),
    renderSamples(startIndex, sampleCount) {
      const chunk = new Float32Array(sampleCount);
      const startMs = startIndex / samplesPerMs;
      const endMs = (startIndex + sampleCount) / samplesPerMs;
      marks
        .slice(
          countEndedIntervals(marks, startMs - RAMP_MS),
          countEndedIntervals(marks, endMs) + 1,
        )
        .forEach((mark) => renderMark(chunk, startIndex, mark, options));
      return chunk;
    },
  };
}
