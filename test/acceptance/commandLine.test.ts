import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { encodePcm16Wav } from '@/core/wav/encodeWav';
import { simulateScene } from '@/simulation/simulateScene';
import { simulateSignal } from '@/simulation/simulateSignal';

const directory = mkdtempSync(path.join(tmpdir(), 'zerobeat-'));

function writeFile(name, content) {
  const filePath = path.join(directory, name);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

function runScript(name, ...scriptArguments) {
  return spawnSync(
    'npm',
    [
      'run',
      '--silent',
      '--prefix',
      process.cwd(),
      name,
      '--',
      ...scriptArguments,
    ],
    {
      cwd: directory,
      encoding: 'utf8',
    },
  );
}

beforeAll(() => {
  const signal = simulateSignal({
    text: 'CQ DE K1ABC',
    wpm: 20,
    toneHz: 700,
    snrDb: 20,
    sampleRateHz: 44_100,
  });
  writeFile('call.wav', encodePcm16Wav(signal.samples, signal.sampleRateHz));
  writeFile('silence.wav', encodePcm16Wav(new Float32Array(6 * 8000), 8000));
  writeFile('song.mp3', 'ID3 followed by frames');
});

afterAll(() => rmSync(directory, { recursive: true }));

test('decode prints JSON for readable files and the cause for the others', () => {
  const { stdout, stderr, status } = runScript(
    'decode',
    '--json',
    'song.mp3',
    'call.wav',
  );
  expect(JSON.parse(stdout)).toEqual({
    'call.wav': {
      text: 'CQ DE K1ABC',
      wpm: 20,
      toneHz: expect.closeTo(700, -1),
      callsigns: ['K1ABC'],
    },
  });
  expect(stderr).toMatch(/song\.mp3: .*MP3/);
  expect(status).toBe(1);
});

test('decode --all adds every station, in order of first appearance', () => {
  const { samples } = simulateScene({
    overs: [
      { text: 'CQ DE K1ABC', wpm: 20, toneHz: 700, startMs: 900 },
      { text: 'TEST G4XYZ G4XYZ', wpm: 26, toneHz: 2100, startMs: 300 },
    ],
    snrDb: 20,
  });
  writeFile('band.wav', encodePcm16Wav(samples, 8000));

  const { stdout } = runScript('decode', '--all', '--json', 'band.wav');

  expect(JSON.parse(stdout)['band.wav']).toMatchObject({
    text: 'CQ DE K1ABC',
    stations: [
      { toneHz: 2100, wpm: 26, text: 'TEST G4XYZ G4XYZ', callsigns: ['G4XYZ'] },
      { toneHz: 700, wpm: 20, text: 'CQ DE K1ABC', callsigns: ['K1ABC'] },
    ],
  });
});

test('bench:accuracy weighs conditions equally and keeps no-signal out of the mean', () => {
  const manifest = [
    { file: 'call.wav', condition: 'clean', text: 'cq de k1abc' },
    { file: 'silence.wav', condition: 'weak', text: 'TU' },
    { file: 'silence.wav', condition: 'no-signal', text: '' },
  ];
  writeFile('manifest.json', JSON.stringify(manifest));
  writeFile(
    'peers/other.json',
    JSON.stringify({ 'call.wav': 'CQ DE K1ABC', 'silence.wav': 'T' }),
  );
  const { stdout } = runScript('bench:accuracy', '.');
  expect(stdout).toMatch(/^Mean +13 +50\.00 +25\.00$/m);
  expect(stdout).toMatch(/^no-signal +0\.1 +0\.00 +10\.00$/m);
});
