// Usage: npm run train -- [--noise DIRECTORY] [--corpus DIRECTORY] [--hours N]
//                         [--steps N] [--initial-model FILE] [--python PATH]
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import * as v from 'valibot';

import { MODEL_PATH } from '@/scripts/autocorrect/loadNodeModel';
import { reportFailure, resolveArgumentPath } from '@/scripts/node/commandLine';

import { readRealAudio } from './readRealAudio';
import { writeShard } from './writeShard';

const SHARD_DIRECTORY = 'build/training';
const LAYOUT_PATH = 'data/generated/autocorrectModel.json';

const countSchema = v.pipe(
  v.string(),
  v.transform(Number),
  v.integer(),
  v.minValue(1),
);
const pathSchema = v.pipe(v.string(), v.transform(resolveArgumentPath));
const optionsSchema = v.object({
  noise: v.optional(pathSchema),
  corpus: v.optional(pathSchema),
  hours: v.optional(countSchema, '130'),
  steps: v.optional(countSchema, '26000'),
  'initial-model': v.optional(pathSchema),
  python: v.optional(v.string(), 'python'),
});

function parseOptions(): v.InferOutput<typeof optionsSchema> {
  const { values } = parseArgs({
    options: Object.fromEntries(
      Object.keys(optionsSchema.entries).map((name) => [
        name,
        { type: 'string' },
      ]),
    ),
  });
  const result = v.safeParse(optionsSchema, values);
  if (!result.success) throw new Error(v.summarize(result.issues));
  return result.output;
}

function retrainModel(): void {
  const {
    noise,
    corpus,
    hours,
    steps,
    python,
    'initial-model': initialModel,
  } = parseOptions();
  const runPython = (...pythonArguments: string[]) =>
    execFileSync(python, ['-u', ...pythonArguments], {
      stdio: 'inherit',
      // Only oneDNN has the gradient of a dilated convolution on a CPU.
      env: { ...process.env, TF_ENABLE_ONEDNN_OPTS: '1' },
    });

  // Fails before, not after, the slow generation of examples.
  runPython('-c', 'from keras.optimizers import Muon');
  const realAudio = readRealAudio(noise, corpus);
  rmSync(SHARD_DIRECTORY, { recursive: true, force: true });
  mkdirSync(SHARD_DIRECTORY, { recursive: true });
  for (let hour = 1; hour <= hours; hour++) {
    console.log(`Generating hour ${hour} of ${hours}`);
    writeShard(path.join(SHARD_DIRECTORY, String(hour)), realAudio, hour);
  }
  runPython(
    'training/train.py',
    SHARD_DIRECTORY,
    String(steps),
    MODEL_PATH,
    LAYOUT_PATH,
    ...(initialModel ? ['--initial-model', initialModel] : []),
  );
}

try {
  retrainModel();
} catch (error) {
  reportFailure(error as Error);
}
