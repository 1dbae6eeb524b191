import { LiveDecoder } from '@/core/decoder/LiveDecoder';
import { simulateSignal } from '@/simulation/simulateSignal';

import { getDisplayedText } from './text';
import { TranscriptPipeline } from './TranscriptPipeline';

afterEach(() => jest.restoreAllMocks());

function createProcessCommands(text, sampleRateHz = 8000, bufferLength = 800) {
  const { samples } = simulateSignal({
    text,
    wpm: 20,
    toneHz: 700,
    snrDb: 20,
    sampleRateHz,
  });
  return Array.from(
    { length: Math.ceil(samples.length / bufferLength) },
    (_, index) => ({
      type: 'process',
      samples: samples.subarray(
        index * bufferLength,
        (index + 1) * bufferLength,
      ),
      sampleRateHz,
    }),
  );
}

function executeAll(commands, pipeline = new TranscriptPipeline()) {
  return [...commands, { type: 'end' }].flatMap((command) =>
    pipeline.execute(command),
  );
}

const getWords = (events) => events.flatMap((event) => event.words ?? []);
const getText = (events) => getDisplayedText(getWords(events));
const getAudio = (events) =>
  events.flatMap((event) => (event.type === 'audio' ? [...event.samples] : []));

const ONE_SECOND = {
  type: 'process',
  samples: new Float32Array(8000).fill(0.5),
  sampleRateHz: 8000,
};

test.each([
  [44_100, 1021],
  [48_000, 37],
  [8000, 100_000],
])('%d Hz in buffers of %d samples gives the same text', (rateHz, length) => {
  const commands = createProcessCommands('CQ DE K1ABC', rateHz, length);
  expect(getText(executeAll(commands))).toBe('CQ DE K1ABC');
});

test('the rate may change between buffers', () => {
  const commands = [
    ...createProcessCommands('CQ CQ', 48_000),
    ...createProcessCommands('DE K1ABC', 16_000),
  ];
  expect(getText(executeAll(commands))).toBe('CQ CQ DE K1ABC');
});

test('every event is plain data', () => {
  const events = executeAll([
    { type: 'setDetail', detail: 'readings' },
    ...createProcessCommands('CQ'),
  ]);
  expect(JSON.stringify(structuredClone(events))).toBe(JSON.stringify(events));
});

test('a file gets neither readings nor provisional words', () => {
  const events = executeAll(createProcessCommands('CQ DE'));
  expect(
    events.flatMap((event) => event.readings ?? event.provisionalWords ?? []),
  ).toEqual([]);
});

describe('our transmission', () => {
  const COMMANDS = [
    ONE_SECOND,
    { type: 'beginTransmission' },
    ONE_SECOND,
    {
      type: 'endTransmission',
      sent: { text: 'TU', toneHz: 650, wpm: 22 },
      undeliveredMs: 60,
    },
    ONE_SECOND,
  ];

  test('silences the audio until 300 ms after its end', () => {
    expect(getAudio(executeAll(COMMANDS))).toEqual(
      Array(24_000)
        .fill(0.5)
        .fill(0, 8000, 16_000 + 8 * 360),
    );
  });

  test('becomes words with its time, tone and speed', () => {
    expect(getWords(executeAll(COMMANDS))).toMatchObject([
      { direction: 'tx', atMs: 1000, endMs: 2000, toneHz: 650, wpm: 22 },
    ]);
  });
});

describe('a decoder exception', () => {
  function executeAroundError() {
    const pipeline = new TranscriptPipeline();
    const earlierEvents = executeAll(createProcessCommands('CQ CQ'), pipeline);
    jest.spyOn(LiveDecoder.prototype, 'process').mockImplementationOnce(() => {
      throw new RangeError('frameIndex is out of range');
    });
    const errorEvents = pipeline.execute(ONE_SECOND);
    const laterEvents = executeAll(createProcessCommands('DE K1ABC'), pipeline);
    return { earlierEvents, errorEvents, laterEvents };
  }

  test('is reported after the audio of its buffer', () => {
    expect(executeAroundError().errorEvents).toMatchObject([
      { type: 'audio', samples: ONE_SECOND.samples },
      { type: 'decoderError' },
    ]);
  });

  test('does not stop the text', () => {
    expect(getText(executeAroundError().laterEvents)).toBe('DE K1ABC');
  });

  test('reuses neither a time nor a station ID', () => {
    const { earlierEvents, laterEvents } = executeAroundError();
    const earlierWord = getWords(earlierEvents).at(-1);
    const [laterWord] = getWords(laterEvents);
    expect(laterWord.atMs).toBeGreaterThan(earlierWord.endMs + 2000);
    expect(laterWord.stationId).toBeGreaterThan(earlierWord.stationId);
  });
});
