import { DEFAULT_MACROS } from '@/core/operating/macros/defaultMacros';
import { TranscriptPipeline } from '@/core/transcript/TranscriptPipeline';
import { getWordText } from '@/core/transcript/text';
import { createMemorySource } from '@/core/wav/ByteSource';
import { WavReader } from '@/core/wav/WavReader';
import { Random } from '@/simulation/Random';
import {
  createSenderHarness,
  getTranscriptLines,
} from '@/test/createSenderHarness';

const SAMPLE_RATE_HZ = 8000;
const BUFFER_DURATION_MS = 100;
const BUFFER_LENGTH = (SAMPLE_RATE_HZ * BUFFER_DURATION_MS) / 1000;
const TURNAROUND_MS = 2500;
/** Each phone hears itself 20 dB above the other, which is at 3 dB in 2500 Hz. */
const SIDETONE_GAIN = 1;
const PATH_GAIN = 0.1;
const NOISE_RMS = 0.05;

const CQ = 'CQ CQ DE K1ABC K1ABC K';
const ANSWER = 'K1ABC DE W9XYZ W9XYZ K';
const REPORT = 'W9XYZ DE K1ABC UR RST 579 NAME ANN <KN>';
const EXCHANGE = 'K1ABC DE W9XYZ R TNX ANN UR RST 599 599 <KN>';
const THANKS = 'W9XYZ DE K1ABC TU 73 <SK>';
const SIGN_OFF = 'K1ABC DE W9XYZ TNX QSO ANN 73 <SK>';

/** Returns what `app` has played during the last buffer. */
function readOutputBuffer({ services }) {
  const buffer = new Float32Array(BUFFER_LENGTH);
  const stream = services.audioOutput.streams.at(-1);
  if (stream) {
    const elapsedMs = services.clock.getTimeMs() - stream.startedAtMs;
    const endIndex = Math.round((elapsedMs * SAMPLE_RATE_HZ) / 1000);
    buffer.set(
      stream.getPlayedSamples().subarray(endIndex - BUFFER_LENGTH, endIndex),
    );
  }
  return buffer;
}

/** Carries audio between two apps until both have been silent for a while. */
async function runChannel(apps, random) {
  let silenceMs = 0;
  while (silenceMs < TURNAROUND_MS) {
    await Promise.all(
      apps.map(({ services }) => services.clock.advance(BUFFER_DURATION_MS)),
    );
    const outputs = apps.map(readOutputBuffer);
    apps.forEach(({ services }, appIndex) => {
      const input = outputs[appIndex].map(
        (ownSample, index) =>
          SIDETONE_GAIN * ownSample +
          PATH_GAIN * outputs[1 - appIndex][index] +
          NOISE_RMS * random.gaussian(),
      );
      services.audioInput.emitSamples(input, SAMPLE_RATE_HZ);
    });
    const isSending = apps.some(
      ({ sender }) => sender.getState().transmission !== null,
    );
    silenceMs = isSending ? 0 : silenceMs + BUFFER_DURATION_MS;
  }
}

function decodeRecording({ services: { fileStore } }) {
  const [{ name }] = fileStore.listFiles('recordings');
  const reader = new WavReader(
    createMemorySource(
      fileStore.getFileBytes(fileStore.getUri('recordings', name)),
    ),
  );
  const pipeline = new TranscriptPipeline();
  const samples = reader.readSamples(0, reader.frameCount);
  return [
    { type: 'process', samples, sampleRateHz: reader.sampleRateHz },
    { type: 'end' },
  ]
    .flatMap((command) => pipeline.execute(command))
    .flatMap((event) => event.words ?? [])
    .map(getWordText)
    .join(' ');
}

describe('two apps that work a contact over a noisy channel', () => {
  let caller;
  let responder;

  beforeAll(async () => {
    caller = await createSenderHarness({
      ownCall: 'K1ABC',
      wpm: 26,
      toneHz: 620,
    });
    responder = await createSenderHarness({ ownCall: 'W9XYZ' });
    const apps = [caller, responder];
    const random = new Random(1);
    await Promise.all(apps.map(({ decoder }) => decoder.getState().start()));
    await runChannel(apps, random);

    for (const [text, macroId] of [
      [CQ, 'conversation.call'],
      [REPORT, 'conversation.reply'],
      [THANKS, 'conversation.signOff'],
    ]) {
      caller.sender.getState().send({ kind: 'message', text });
      await runChannel(apps, random);

      const [{ callsign }] = responder.decoder.getState().chipCalls;
      const { openContact, sendMacro } = responder.operating.getState();
      openContact(callsign);
      sendMacro(DEFAULT_MACROS.conversation.find(({ id }) => id === macroId));
      await runChannel(apps, random);
    }
    await Promise.all(apps.map(({ decoder }) => decoder.getState().stop()));
  });

  test('leave the caller with the right transcript', () => {
    expect(getTranscriptLines(caller)).toEqual([
      `tx: ${CQ}`,
      `rx: ${ANSWER}`,
      `tx: ${REPORT}`,
      `rx: ${EXCHANGE}`,
      `tx: ${THANKS}`,
      `rx: ${SIGN_OFF}`,
    ]);
  });

  test('leave the responder with the right transcript', () => {
    expect(getTranscriptLines(responder)).toEqual([
      `rx: ${CQ}`,
      `tx: ${ANSWER}`,
      `rx: ${REPORT}`,
      `tx: ${EXCHANGE}`,
      `rx: ${THANKS}`,
      `tx: ${SIGN_OFF}`,
    ]);
  });

  test('leave the contact in the responder’s log', async () => {
    expect(
      await responder.database.getRows('SELECT * FROM Contact'),
    ).toMatchObject([
      { callsign: 'K1ABC', rstSent: '599', rstRcvd: '579', name: 'ANN' },
    ]);
  });

  test('record only the other station, so Autocorrect cannot copy their own audio', () => {
    expect(decodeRecording(responder)).toBe(`${CQ} ${REPORT} ${THANKS}`);
  });
});
