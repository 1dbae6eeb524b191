/** Returns an unconnected node that plays `samples` at the context's rate. */
export function createSourceNode(
  context: AudioContext,
  samples: Float32Array,
): AudioBufferSourceNode {
  const buffer = context.createBuffer(1, samples.length, context.sampleRate);
  buffer.getChannelData(0).set(samples);
  return new AudioBufferSourceNode(context, { buffer });
}
