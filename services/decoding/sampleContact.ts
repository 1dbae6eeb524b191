import { createKeying } from '@/core/morse/keying';
import { createToneSource, type PcmSource } from '@/core/morse/synthesis';

const CALLING_STATION = { wpm: 22, toneHz: 650, level: 0.5 };
const ANSWERING_STATION = { wpm: 25, toneHz: 780, level: 0.35 };

const OVERS = [
  { ...CALLING_STATION, text: 'CQ CQ DE K1ABC K' },
  { ...ANSWERING_STATION, text: 'K1ABC DE G4XYZ K' },
  { ...CALLING_STATION, text: 'GM UR RST 579 QTH? <KN>' },
  { ...ANSWERING_STATION, text: 'QTH YORK TNX 73 <SK>' },
];

const LEAD_DURATION_MS = 400;
const PAUSE_DURATION_MS = 1500;

/** Returns a short contact between two stations. */
export function createSampleContact(sampleRateHz: number): PcmSource {
  let offsetMs = LEAD_DURATION_MS;
  const overSources = OVERS.map(({ text, wpm, toneHz, level }) => {
    const keying = createKeying(text, { wpm });
    const marks = keying.marks.map(({ startMs, endMs }) => ({
      startMs: startMs + offsetMs,
      endMs: endMs + offsetMs,
    }));
    offsetMs += keying.durationMs + PAUSE_DURATION_MS;
    return createToneSource(marks, { toneHz, level, sampleRateHz });
  });
  return {
    sampleCount: Math.round((offsetMs * sampleRateHz) / 1000),
    renderSamples: (startIndex, sampleCount) =>
      overSources
        .map((source) => source.renderSamples(startIndex, sampleCount))
        .reduce(addSamples),
  };
}

function addSamples(sum: Float32Array, samples: Float32Array): Float32Array {
  for (let index = 0; index < sum.length; index++) {
    sum[index] += samples[index];
  }
  return sum;
}
