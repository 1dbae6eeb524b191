import { FakeClock } from '@/test/fakes/FakeClock';

import { TransmissionMute } from './TransmissionMute';

test.each([
  [0, 300],
  [60, 360],
  [5000, 400],
])(
  'a transmission that ends %d ms after a buffer mutes the next %d ms',
  (delayMs, expectedMs) => {
    const clock = new FakeClock();
    clock.monotonicStepMs = 0;
    const mute = new TransmissionMute(clock);
    mute.beginTransmission();
    mute.consumeBuffer(100);
    clock.stall(delayMs);
    mute.endTransmission();

    const mutedDurationsMs = Array.from({ length: 10 }, () =>
      Math.min(100, mute.consumeBuffer(100)),
    );

    expect(mutedDurationsMs.reduce((sum, value) => sum + value)).toBe(
      expectedMs,
    );
  },
);
