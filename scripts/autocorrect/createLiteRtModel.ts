import {
  getGlobalLiteRtPromise,
  loadAndCompile,
  loadLiteRt,
  Tensor,
} from '@litertjs/core';

import type { InferenceModel } from '@/services/autocorrect/InferenceModel';

/** Runs a .tflite model in WebAssembly, in a browser or under Node. */
export async function createLiteRtModel(
  wasmDirectoryUrl: string,
  modelBytes: Uint8Array,
): Promise<InferenceModel> {
  await (getGlobalLiteRtPromise() ?? loadLiteRt(wasmDirectoryUrl));
  const model = await loadAndCompile(modelBytes, { accelerator: 'wasm' });
  const [{ shape }] = model.getInputDetails();

  return {
    async run(input) {
      // Tensors live in WebAssembly memory, which no collector frees.
      const tensors = [new Tensor(input, shape)];
      try {
        const outputs = await model.run(tensors[0]);
        tensors.push(...outputs);
        return outputs.map((output) => new Float32Array(output.toTypedArray()));
      } finally {
        tensors.forEach((tensor) => tensor.delete());
      }
    },
  };
}
