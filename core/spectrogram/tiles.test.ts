import { MemoryAudioSource } from '@/core/wav/AudioSource';

import { computeTile, measureLevelRange } from './tiles';

const TONE_RANGE = { minHz: 500, maxHz: 1000 };

/** Four seconds, with a 750 Hz tone during the last. */
const AUDIO = new MemoryAudioSource(
  [
    new Float32Array(32_000).map((_, index) =>
      index < 24_000 ? 0 : Math.sin((2 * Math.PI * 750 * index) / 8000),
    ),
  ],
  8000,
);

function drawTile(audio, tileIndex) {
  return computeTile(
    audio,
    tileIndex,
    TONE_RANGE,
    measureLevelRange(audio, TONE_RANGE),
  );
}

test.each([
  ['at its time and tone', 0.75, 0.5, 255],
  ['before it starts', 0.25, 0.5, 0],
  ['125 Hz above it', 0.75, 0.75, 0],
])('the intensity of a tone %s', (_, timeFraction, toneFraction, expected) => {
  const { width, height, intensities } = drawTile(AUDIO, 1);

  expect(
    intensities[toneFraction * height * width + timeFraction * width],
  ).toBe(expected);
});

test('a tile of an eight-hour recording reads only seconds of it', () => {
  let readCount = 0;
  const audio = {
    durationMs: 8 * 3_600_000,
    readSamples(_, frameCount) {
      readCount += frameCount;
      return new Float32Array(frameCount);
    },
  };

  drawTile(audio, 10_000);

  expect(readCount).toBeLessThan(10 * 8000);
});
