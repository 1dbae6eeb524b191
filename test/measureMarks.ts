/**
 * Returns the amplitude of a keyed sine at each sample, from the identity
 * x[n]² − x[n−1]·x[n+1] = A²·sin²(ω).
 */
export function measureEnvelope(samples, sampleRateHz, toneHz) {
  const sineOfStep = Math.sin((2 * Math.PI * toneHz) / sampleRateHz);
  return samples.map((sample, index) => {
    const energy =
      sample ** 2 - (samples[index - 1] ?? 0) * (samples[index + 1] ?? 0);
    return Math.sqrt(Math.max(0, energy)) / sineOfStep;
  });
}

/** Returns each interval in which the tone exceeds half of its peak amplitude. */
export function measureMarks(samples, sampleRateHz, toneHz = 700) {
  const envelope = measureEnvelope(samples, sampleRateHz, toneHz);
  const threshold = envelope.reduce((peak, value) => Math.max(peak, value)) / 2;
  const marks = [];
  let startMs = null;
  envelope.forEach((amplitude, index) => {
    const timeMs = (1000 * index) / sampleRateHz;
    if (amplitude > threshold) {
      startMs ??= timeMs;
    } else if (startMs !== null) {
      marks.push({ startMs, endMs: timeMs, durationMs: timeMs - startMs });
      startMs = null;
    }
  });
  return marks;
}

/** Returns the frequency of a keyed sine, from its autocorrelation at lag 1. */
export function measureToneHz(samples, sampleRateHz) {
  let energy = 0;
  let correlation = 0;
  for (let index = 1; index < samples.length; index++) {
    energy += samples[index] ** 2;
    correlation += samples[index] * samples[index - 1];
  }
  return (Math.acos(correlation / energy) * sampleRateHz) / (2 * Math.PI);
}

/** Returns the marks that a FakeAudioOutput has played, in the time of its clock. */
export function measurePlayedMarks(audioOutput) {
  return audioOutput.streams.flatMap((stream) =>
    measureMarks(stream.getPlayedSamples(), stream.sampleRateHz).map(
      (mark) => ({
        ...mark,
        startMs: stream.startedAtMs + mark.startMs,
        endMs: stream.startedAtMs + mark.endMs,
      }),
    ),
  );
}
