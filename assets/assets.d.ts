declare module '*.tflite' {
  /** A Metro asset ID, for `Asset.fromModule`. */
  const assetId: number;
  export default assetId;
}
