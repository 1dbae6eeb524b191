import { convertToAudioMs, convertToSessionMs } from './audioTimeline';

// Saved from 1 to 4 s and from 10 to 12 s of the session.
const TIMELINE = {
  segments: [
    { sessionStartMs: 1000, audioStartMs: 0 },
    { sessionStartMs: 10_000, audioStartMs: 3000 },
  ],
  audioDurationMs: 5000,
};

test.each([
  [1000, 0],
  [3999, 2999],
  [10_000, 3000],
  [11_500, 4500],
])('session time %i and audio position %i correspond', (sessionMs, audioMs) => {
  expect(convertToAudioMs(TIMELINE, sessionMs)).toBe(audioMs);
  expect(convertToSessionMs(TIMELINE, audioMs)).toBe(sessionMs);
});

test.each([500, 4000, 9999, 12_000])(
  'session time %i has no audio',
  (sessionMs) => {
    expect(convertToAudioMs(TIMELINE, sessionMs)).toBeNull();
  },
);
