import fc from 'fast-check';

import { LiveDecoder } from '@/core/decoder/LiveDecoder';
import { selectTranscript } from '@/core/stations/selectTranscript';
import { formatTranscript } from '@/core/transcript/text';
import { countErrors } from '@/scripts/accuracy/scoreText';
import { correctSamples } from '@/scripts/autocorrect/correctSamples';
import { CONDITION_NAMES, simulateClip } from '@/simulation/conditions';
import { simulateSignal } from '@/simulation/simulateSignal';
import { cleanSignalOptions } from '@/test/cleanSignals';

const STATION = { text: 'CQ DE K1ABC K1ABC K', wpm: 24, toneHz: 700 };

async function correctToText(samples) {
  return formatTranscript(await correctSamples(samples));
}

function decodeLive(samples) {
  const decoder = new LiveDecoder();
  return formatTranscript(
    selectTranscript([...decoder.process(samples), ...decoder.flush()]),
  );
}

test('any text that is sent cleanly comes back exactly', async () => {
  await fc.assert(
    fc.asyncProperty(cleanSignalOptions, async (options) => {
      const { samples, text } = simulateSignal(options);

      expect((await correctToText(samples)).replaceAll('\n', ' ')).toBe(text);
    }),
    { seed: 1, numRuns: 60, endOnFailure: true },
  );
}, 120_000);

test.each([
  ['code groups that resemble words', 'THERF WHICS RADIJ ABOUM 5NNTV'],
  ['similar call signs', 'K1ABC K1ABC DE K1ABD K1ABC K'],
  ['misspelled words', 'THE WEATHIR IS NICE TODAX'],
  ['punctuation and prosigns', 'QRL? 5/9, OK. = + <KN> <SK>'],
  ['short words', 'TU'],
  ['single letters', 'A B C D E F G H I J'],
])('clear %s come back unchanged', async (_, text) => {
  const { samples } = simulateSignal({ ...STATION, text, wpm: 30, snrDb: 3 });

  expect(await correctToText(samples)).toBe(text);
});

test.each([
  ['no noise', (sample) => sample],
  ['a level of -60 dBFS', (sample) => sample / 500],
  ['a DC offset', (sample) => sample + 0.3],
  ['clipping', (sample) => Math.max(-1, Math.min(1, 20 * sample))],
])('%s does not change the text', async (_, distort) => {
  const { samples, text } = simulateSignal(STATION);

  expect(await correctToText(samples.map(distort))).toBe(text);
});

test('code groups with gaps of seconds keep their word boundaries', async () => {
  const text = 'LBVMB CJOMM 4099M';
  const { samples } = simulateSignal({ ...STATION, text, farnsworthWpm: 5 });

  expect(await correctToText(samples)).toBe(text);
});

test('words carry their times, speed and tone', async () => {
  const signal = simulateSignal({ ...STATION, snrDb: 10, leadMs: 3000 });

  const words = await correctSamples(signal.samples);

  expect(words).toEqual(
    signal.words.map(({ startMs, endMs }) =>
      expect.objectContaining({
        startMs: expect.closeTo(startMs, -2.2),
        endMs: expect.closeTo(endMs, -2.2),
        wpm: expect.closeTo(STATION.wpm, -1),
        toneHz: expect.closeTo(STATION.toneHz, 0),
      }),
    ),
  );
});

test.each(CONDITION_NAMES.filter((name) => name.startsWith('no-signal')))(
  '%s gives no text',
  async (name) => {
    const { samples } = simulateClip(name, 1, { durationMs: 7000 });

    expect(await correctToText(samples)).toBe('');
  },
);

test('over all conditions it makes fewer errors than the live decoder', async () => {
  let liveErrorCount = 0;
  let errorCount = 0;
  for (const name of CONDITION_NAMES.filter(
    (each) => !each.startsWith('no-signal'),
  )) {
    const { samples, text } = simulateClip(name, 1, { durationMs: 7000 });
    liveErrorCount += countErrors(text, decodeLive(samples));
    errorCount += countErrors(text, await correctToText(samples));
  }

  expect(errorCount).toBeLessThan(liveErrorCount);
}, 120_000);
