/** A part of a session that was saved without a pause, up to the next part. */
export interface AudioSegment {
  sessionStartMs: number;
  audioStartMs: number;
}

/** Relates the time in a session to the position in its audio file. */
export interface AudioTimeline {
  /** In ascending order. */
  segments: AudioSegment[];
  audioDurationMs: number;
}

/** Returns null if no audio was being saved at `sessionMs`. */
export function convertToAudioMs(
  { segments, audioDurationMs }: AudioTimeline,
  sessionMs: number,
): number | null {
  const index = segments.findLastIndex(
    (segment) => segment.sessionStartMs <= sessionMs,
  );
  if (index < 0) {
    return null;
  }
  const { sessionStartMs, audioStartMs } = segments[index];
  const audioMs = audioStartMs + sessionMs - sessionStartMs;
  const audioEndMs = segments[index + 1]?.audioStartMs ?? audioDurationMs;
  return audioMs < audioEndMs ? audioMs : null;
}

export function convertToSessionMs(
  { segments }: AudioTimeline,
  audioMs: number,
): number {
  const segment = segments.findLast(
    ({ audioStartMs }) => audioStartMs <= audioMs,
  );
  return segment
    ? segment.sessionStartMs + audioMs - segment.audioStartMs
    : audioMs;
}
