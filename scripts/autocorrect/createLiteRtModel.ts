import {
  getGlobalLiteRtPromise,
  loadAndCompile,
  loadLiteRt,
  Tensor,
} from '@litertjs/core';

import type { InferenceModel } from '@/services/autocorrect/InferenceModel';

/** The loader always probes for WebGPU, and warns although we use the CPU. */
async function loadRuntime(wasmDirectoryUrl: string): Promise<void> {
  const { warn } = console;
  console.warn = (message: unknown, ...details: unknown[]) => {
    if (!String(message).includes('WebGPU')) warn(message, ...details);
  };
  try {
    await loadLiteRt(wasmDirectoryUrl);
  } finally {
    console.warn = warn;
  }
}

/** Runs a .tflite model in WebAssembly, in a browser or under Node. */
export async function createLiteRtModel(
  wasmDirectoryUrl: string,
  modelBytes: Uint8Array,
): Promise<InferenceModel> {
  await (getGlobalLiteRtPromise() ?? loadRuntime(wasmDirectoryUrl));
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
