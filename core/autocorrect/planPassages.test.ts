import { createLiveWords } from '@/test/autocorrectFixtures';

import { planPassages } from './planPassages';
import { runTaskSync } from './task';

const TEXT = 'CQ CQ DE K1ABC K1ABC';
const DURATION_MS = 600_000;

function planWords(selectedWords, otherWords = []) {
  return runTaskSync(planPassages({ selectedWords, otherWords }, DURATION_MS));
}

test('an over is one passage, with margins for words that the live decoder missed', () => {
  const words = createLiveWords(TEXT, { startMs: 5000 });

  const passages = planWords(words);

  expect(passages).toMatchObject([
    { startMs: 0, ditMs: expect.closeTo(60), liveWords: words },
  ]);
  expect(passages[0].endMs).toBeGreaterThan(words.at(-1).endMs + 5000);
});

test.each([
  [21, 1],
  [30, 2],
])('a change from 20 to %d WPM gives %d passages', (wpm, expectedCount) => {
  const words = [
    ...createLiveWords(TEXT),
    ...createLiveWords(TEXT, { startMs: 15_000, wpm }),
  ];

  expect(planWords(words)).toHaveLength(expectedCount);
});

test('a long over is divided without gaps into passages of about a minute', () => {
  const passages = planWords(createLiveWords('PARIS '.repeat(100)));

  expect(passages.length).toBeGreaterThanOrEqual(5);
  passages.slice(1).forEach(({ startMs }, index) => {
    expect(startMs).toBe(passages[index].endMs);
  });
});

test('a long silence belongs to no passage', () => {
  const [first, second] = planWords([
    ...createLiveWords(TEXT),
    ...createLiveWords(TEXT, { startMs: 300_000 }),
  ]);

  expect(second.startMs - first.endMs).toBeGreaterThan(200_000);
});

test('a margin ends where the partner begins', () => {
  const reply = createLiveWords(TEXT, {
    startMs: 16_000,
    toneHz: 900,
    stationId: 1,
  });

  expect(planWords([...createLiveWords(TEXT), ...reply])[0].endMs).toBeCloseTo(
    16_000,
  );
});

test.each([
  [730, false],
  [900, true],
])(
  'whether a margin covers an unselected station at %d Hz is %s',
  (toneHz, isCovered) => {
    const others = createLiveWords(TEXT, {
      startMs: 16_000,
      toneHz,
      stationId: 1,
    });

    expect(planWords(createLiveWords(TEXT), others)[0].endMs > 16_000).toBe(
      isCovered,
    );
  },
);
