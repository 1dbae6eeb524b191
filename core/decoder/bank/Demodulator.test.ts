import { simulateSignal } from '@/simulation/simulateSignal';
import {
  createSine,
  demodulateSamples,
  fillBand,
} from '@/test/decoderFixtures';

import { CarrierFinder } from './CarrierFinder';
import { Demodulator, FULL_CLEARANCE } from './Demodulator';
import { ToneTracker } from './ToneTracker';

/** Returns the power that a sine of amplitude 1 has in a channel on 700 Hz. */
function measureGain(toneHz, clearance, carriersHz) {
  const band = fillBand(createSine(toneHz, 8000, 16_000));
  const demodulator = new Demodulator(
    band,
    new ToneTracker(band, 700),
    0,
    { ...FULL_CLEARANCE, ...clearance },
    carriersHz,
  );
  demodulator.extendBaseband(band.frameCount);
  return demodulator.baseband.power[150];
}

test.each([[{}], [{ aboveHz: 45 }], [{ belowHz: 45, aboveHz: 45 }]])(
  'passes the tone with a clearance of %j',
  (clearance) => {
    expect(measureGain(700, clearance)).toBeCloseTo(1, 1);
  },
);

test.each([
  [800, {}],
  [745, { aboveHz: 45 }],
  [630, { belowHz: 70, aboveHz: 45 }],
])('rejects %d Hz by 35 dB with a clearance of %j', (toneHz, clearance) => {
  expect(measureGain(toneHz, clearance)).toBeLessThan(10 ** -3.5);
});

test('cancels a carrier whose frequency is known to 0.1 Hz', () => {
  expect(measureGain(720, {}, [720.1])).toBeLessThan(0.01);
});

test.each([
  [
    'a carrier 20 dB down',
    { carrier: { toneHz: 723, levelDb: -20 } },
    [expect.closeTo(23, 0)],
  ],
  ['no carrier in a clean signal', {}, []],
  ['no carrier in a weak signal', { snrDb: -9 }, []],
  [
    'no carrier in an echo',
    { room: { reverberationTimeS: 0.7, directToReverberantDb: -6 } },
    [],
  ],
])('CarrierFinder finds %s', (_, channel, expected) => {
  const { samples } = simulateSignal({
    text: 'CQ CQ DE',
    wpm: 20,
    toneHz: 700,
    snrDb: 30,
    tailMs: 0,
    ...channel,
  });
  const finder = new CarrierFinder(0);

  finder.searchBaseband(demodulateSamples(samples, 700), 700);

  expect(finder.carriersHz).toEqual(expected);
});
