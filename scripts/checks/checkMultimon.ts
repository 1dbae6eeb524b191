// Checks that multimon-ng, an independent decoder, reads what Send plays.
// Requires the Debian packages multimon-ng and sox.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { convertWpmToDitMs } from '@/core/morse/timing';

import { createTemporaryDirectory } from '@/scripts/node/createTemporaryDirectory';

const TEXT =
  'THE QUICK BROWN FOX JUMPS OVER THE LAZY DOG 0123456789 . , ? / = + - <SK> <KN>';
/** KN has the same elements as an opening parenthesis. */
const EXPECTED_TEXT = TEXT.replace('<KN>', '(');

/** At 40 WPM multimon-ng loses elements, also of a signal with no ramps. */
const CASES = [
  { wpm: 5, toneHz: 400 },
  { wpm: 13, toneHz: 550 },
  { wpm: 20, toneHz: 700 },
  { wpm: 28, toneHz: 850 },
  { wpm: 35, toneHz: 1000 },
];

function encodeText(wpm: number, toneHz: number, wavPath: string): void {
  const options = [`--wpm=${wpm}`, `--tone=${toneHz}`];
  execFileSync('npm', ['run', 'encode', '--', ...options, TEXT, wavPath]);
}

/** Gives multimon-ng the dit length, since it adapts only near 24 WPM. */
function decodeFile(wpm: number, wavPath: string): string {
  const ditMs = Math.round(convertWpmToDitMs(wpm));
  const options = `-q -a MORSE_CW -d ${ditMs} -g ${ditMs} -y -t wav`.split(' ');
  return execFileSync('multimon-ng', [...options, wavPath], {
    encoding: 'utf8',
  }).trim();
}

const wavPath = path.join(createTemporaryDirectory(), 'message.wav');
for (const { wpm, toneHz } of CASES) {
  encodeText(wpm, toneHz, wavPath);
  assert.equal(decodeFile(wpm, wavPath), EXPECTED_TEXT);
  console.log(`${wpm} WPM at ${toneHz} Hz: every character was read`);
}
