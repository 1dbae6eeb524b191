import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import type { InferenceModel } from '@/services/autocorrect/InferenceModel';

/** Loads the bundled .tflite file whose Metro asset ID is `assetId`. */
export async function loadTfliteModel(
  assetId: number,
): Promise<InferenceModel> {
  // In an Android release build the asset is a resource, which the library
  // cannot open. This copies it to a file; it uses no network.
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) {
    throw new Error(`Asset ${assetId} has no local file`);
  }
  const model = await loadTensorflowModel({ url: localUri }, []);
  const inputLength = model.inputs[0].shape.reduce(
    (product, size) => product * size,
  );

  return {
    async run(input) {
      // The library would silently run on the previous input.
      if (input.length !== inputLength) {
        throw new RangeError(
          `input.length must be ${inputLength}, got ${input.length}`,
        );
      }
      // It takes whole ArrayBuffers, and reuses those that it returns.
      const outputs = await model.run([input.slice().buffer]);
      return outputs.map((output) => new Float32Array(output).slice());
    },
  };
}
