import { readFileSync } from 'node:fs';
import path from 'node:path';
import { compileFunction } from 'node:vm';

import type { InferenceModel } from '@/services/autocorrect/InferenceModel';

import { createLiteRtModel } from './createLiteRtModel';

/** Relative to the repository root, where npm runs every script. */
export const MODEL_PATH = 'assets/models/autocorrect.tflite';
const WASM_DIRECTORY = 'node_modules/@litertjs/core/wasm';

/** LiteRT's loader expects a web worker, whose script defines ModuleFactory. */
function importScripts(scriptPath: string): void {
  const evaluateScript = compileFunction(
    `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`,
    ['require', '__dirname'],
  );
  const createModule = evaluateScript(require, path.dirname(scriptPath));
  const printErr = (message: string) => {
    if (!/^(INFO|WARNING):/.test(message)) console.error(message);
  };
  Object.assign(globalThis, {
    ModuleFactory: () => createModule({ printErr }),
  });
}

/** Loads the app's model for scripts and tests. */
export function loadNodeModel(modelPath = MODEL_PATH): Promise<InferenceModel> {
  Object.assign(globalThis, { self: globalThis, importScripts });
  return createLiteRtModel(
    `${path.resolve(WASM_DIRECTORY)}/`,
    new Uint8Array(readFileSync(modelPath)),
  );
}
