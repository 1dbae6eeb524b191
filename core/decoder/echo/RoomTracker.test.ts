import { createBaseband, keyFrames } from '@/test/decoderFixtures';

import { EchoCanceller } from './EchoCanceller';
import { RoomTracker } from './RoomTracker';

const KEY = keyFrames({ text: 'CQ DE K1ABC', wpm: 22 }, { tailMs: 800 });

/** `reflections` maps a delay in frames to its amplitude. */
function addReflections(reflections) {
  return KEY.map((direct, frame) =>
    Object.entries(reflections).reduce(
      (sum, [delay, gain]) => sum + gain * (KEY[frame - delay] ?? 0),
      direct,
    ),
  );
}

function trackFirstOnset(amplitudes) {
  const baseband = createBaseband(amplitudes, {
    noisePower: 0.001,
    phaseStep: 0.7,
  });
  const tracker = new RoomTracker(baseband);
  while (tracker.isUndecided()) tracker.update();
  return { baseband, room: tracker.room };
}

test.each([
  ['fill the gaps', { 4: 0.5, 9: 0.3 }],
  ['cancel the carrier', { 2: -0.4, 5: -0.3, 9: -0.2 }],
])('the key is recovered from reflections that %s', (_, reflections) => {
  const { baseband, room } = trackFirstOnset(addReflections(reflections));
  const canceller = new EchoCanceller(baseband, 0);

  canceller.update(room, Infinity);

  const decisions = KEY.map((__, frame) =>
    Number(canceller.output.power[frame] * room.gain ** 2 > 0.25),
  );
  expect(
    decisions.filter((decision, frame) => decision !== KEY[frame]).length,
  ).toBeLessThan(0.01 * KEY.length);
});

test.each([
  ['a clean signal', KEY],
  [
    'a fading signal',
    KEY.map((key, frame) => key * (1.2 + Math.cos(frame / 30))),
  ],
  [
    'marks that noise suppression makes decay',
    KEY.map(
      (key, frame) => key * (0.15 + 0.8 ** (frame - KEY.lastIndexOf(0, frame))),
    ),
  ],
  [
    'widely spaced characters',
    keyFrames({ text: 'IS IT', wpm: 30, farnsworthWpm: 10 }),
  ],
])('finds no room in %s', (_, amplitudes) => {
  expect(trackFirstOnset(amplitudes).room).toBeNull();
});
