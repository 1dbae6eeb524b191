import { loadTfliteModel } from './loadTfliteModel';

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      // What an Android release build has before the download.
      localUri: 'assets_models_autocorrect',
      downloadAsync: async () => ({ localUri: 'file:///cache/model.tflite' }),
    }),
  },
}));

// A model that doubles two values, with the library's buffer handling.
jest.mock('react-native-fast-tflite', () => ({
  async loadTensorflowModel({ url }, delegates) {
    if (!url?.startsWith('file://') || !Array.isArray(delegates)) {
      throw new Error(`Cannot load ${url} with delegates ${delegates}`);
    }
    const inputTensor = new Float32Array(2);
    const outputTensor = new Float32Array(2);
    return {
      inputs: [{ shape: [1, 2, 1] }],
      async run([buffer]) {
        if (buffer.byteLength === inputTensor.byteLength) {
          inputTensor.set(new Float32Array(buffer));
        }
        outputTensor.set(inputTensor.map((value) => 2 * value));
        return [outputTensor.buffer];
      },
    };
  },
}));

const ASSET_ID = 1;

test('an output is not changed by the next run', async () => {
  const model = await loadTfliteModel(ASSET_ID);

  const [output] = await model.run(Float32Array.of(1, 2));
  await model.run(Float32Array.of(3, 4));

  expect([...output]).toEqual([2, 4]);
});

test('the input may be a subarray', async () => {
  const model = await loadTfliteModel(ASSET_ID);

  const [output] = await model.run(Float32Array.of(1, 2, 3).subarray(1));

  expect([...output]).toEqual([4, 6]);
});

test('an input of the wrong length is rejected', async () => {
  const model = await loadTfliteModel(ASSET_ID);

  await expect(model.run(new Float32Array(3))).rejects.toThrow(
    'input.length must be 2, got 3',
  );
});
