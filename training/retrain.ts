// Usage: npm run train -- [--noise DIRECTORY] [--corpus DIRECTORY]
//                         [--hours N] [--steps N] [--python PATH]
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import * as z from 'zod';

import { MODEL_PATH } from '@/scripts/autocorrect/loadNodeModel';
import { reportFailure, resolveArgumentPath } from '@/scripts/node/commandLine';

import { readRealAudio } from './readRealAudio';
import { writeShard } from './writeShard';

const SHARD_DIRECTORY = 'build/training';
const LAYOUT_PATH = 'data/generated/autocorrectModel.json';

const countSchema = z.coerce.number().int().positive();
const directorySchema = z.string().transform(resolveArgumentPath).optional();
const optionsSchema = z.object({
  noise: directorySchema,
  corpus: directorySchema,
  hours: countSchema.default(170),
  steps: countSchema.default(18_000),
  python: z.string().default('python'),
});

function parseOptions(): z.infer<typeof optionsSchema> {
  const { values } = parseArgs({
    options: Object.fromEntries(
      Object.keys(optionsSchema.shape).map((name) => [
        name,
        { type: 'string' },
      ]),
    ),
  });
  const result = optionsSchema.safeParse(values);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

function retrainModel(): void {
  const { noise, corpus, hours, steps, python } = parseOptions();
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
  );
}

try {
  retrainModel();
} catch (error) {
  reportFailure(error as Error);
}
