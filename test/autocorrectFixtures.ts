import { createComplexArray } from '@/core/dsp/complexArray';
import { keyText, listMarks } from '@/simulation/keyText';
import { Random } from '@/simulation/Random';

/** Returns `text` as the live decoder would copy it with exact timing. */
export function createLiveWords(
  text,
  {
    startMs = 0,
    wpm = 20,
    farnsworthWpm = wpm,
    toneHz = 700,
    stationId = 0,
    snrDb = 10,
    confidence = 0.999,
  } = {},
) {
  return keyText({ text, wpm, farnsworthWpm }, startMs, new Random()).map(
    (word, index) => ({
      characters: word.characters.map(({ symbol, pattern }) => ({
        symbol,
        confidence,
        ...(symbol === '*' && { pattern }),
      })),
      marks: listMarks([word]),
      startMs: word.startMs,
      endMs: word.endMs,
      isOverStart: index === 0,
      isCut: false,
      snrDb,
      wpm,
      toneHz,
      stationId,
    }),
  );
}

/** Sums `tones`, each of which gives `[amplitude, cycles]` for a frame. */
export function createPassband(frameCount, ...tones) {
  const passband = createComplexArray(frameCount);
  for (let frame = 0; frame < frameCount; frame++) {
    for (const [amplitude, cycles] of tones.map((getState) =>
      getState(frame),
    )) {
      passband.real[frame] += amplitude * Math.cos(2 * Math.PI * cycles);
      passband.imaginary[frame] += amplitude * Math.sin(2 * Math.PI * cycles);
    }
  }
  return passband;
}

export function measureMaxDifference(first, second) {
  expect(first).toHaveLength(second.length);
  return first.reduce(
    (max, value, index) => Math.max(max, Math.abs(value - second[index])),
    0,
  );
}
