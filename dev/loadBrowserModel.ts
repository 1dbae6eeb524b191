import { Asset } from 'expo-asset';

import modelAssetId from '@/assets/models/autocorrect.tflite';
import { createLiteRtModel } from '@/scripts/autocorrect/createLiteRtModel';
import type { InferenceModel } from '@/services/autocorrect/InferenceModel';

/** Served from node_modules by metro.config.js. */
const WASM_DIRECTORY_URL = '/';

/** Loads the phone's model file into LiteRT's WebAssembly runtime. */
export async function loadBrowserModel(): Promise<InferenceModel> {
  const response = await fetch(Asset.fromModule(modelAssetId).uri);
  const modelBytes = new Uint8Array(await response.arrayBuffer());
  // Emscripten's default would log LiteRT's progress messages as errors.
  Object.assign(globalThis, { Module: { printErr: console.debug } });
  return createLiteRtModel(WASM_DIRECTORY_URL, modelBytes);
}
