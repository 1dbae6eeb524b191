/** A loaded .tflite model with one float32 input and static shapes. */
export interface InferenceModel {
  /**
   * Resolves to a copy of each output tensor. `input` must have the length of
   * the input tensor, and the previous run must have settled.
   */
  run(input: Float32Array): Promise<Float32Array[]>;
}

export type LoadInferenceModel = () => Promise<InferenceModel>;
