import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createSenderHarness } from '@/test/createSenderHarness';

import { readWavFile } from './readWavFile';

let outputPath;

beforeEach(() => {
  outputPath = path.join(
    mkdtempSync(path.join(tmpdir(), 'encode-')),
    'out.wav',
  );
});
afterEach(() => rmSync(path.dirname(outputPath), { recursive: true }));

function runEncode(commandArguments) {
  return spawnSync(
    process.execPath,
    [
      'scripts/runBundled.js',
      'scripts/encode.ts',
      ...commandArguments,
      outputPath,
    ],
    { encoding: 'utf8' },
  );
}

test('writes the samples that Send plays, at 48 kHz', async () => {
  const { sender, services } = await createSenderHarness({
    wpm: 33,
    toneHz: 550,
  });
  services.audioOutput.sampleRateHz = 48_000;
  sender.getState().send({ kind: 'message', text: 'TU <SK>' });
  await services.clock.advance(3000);

  runEncode(['--wpm', '33', '--tone', '550', 'tu <SK>']);

  const { samples, sampleRateHz } = readWavFile(outputPath);
  const playedSamples = services.audioOutput.streams[0].getPlayedSamples();
  const matchingSamples = playedSamples.filter(
    (sample, index) => Math.abs(sample - samples[index]) < 1e-4,
  );
  expect([sampleRateHz, matchingSamples.length]).toEqual([
    48_000,
    playedSamples.length,
  ]);
});

test.each([
  [['--wpm', '41', 'E'], '--wpm must be a number from 5 to 40, got "41"'],
  [['hi!'], 'TEXT has characters that cannot be sent: !'],
  [[' '], 'TEXT must have 1 to 500 characters, got 0'],
])('refuses %j and writes no file', (commandArguments, expectedMessage) => {
  const { status, stderr } = runEncode(commandArguments);
  expect([status, stderr.trim(), existsSync(outputPath)]).toEqual([
    1,
    expectedMessage,
    false,
  ]);
});
