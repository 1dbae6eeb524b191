/** The decoder's unit of time: a dit at 50 WPM lasts 2.4 frames. */
export const FRAME_MS = 10;
export const FRAMES_PER_SECOND = 1000 / FRAME_MS;

/** Every stage runs once per block of frames. */
export const FRAMES_PER_BLOCK = 10;

/** Length of every per-frame ring buffer, about 10 s; a power of two. */
export const HISTORY_FRAMES = 1024;
/** `frame & HISTORY_MASK` is the frame's index in such a buffer. */
export const HISTORY_MASK = HISTORY_FRAMES - 1;

/** -140 dBFS: stands in for the noise power of digital silence. */
export const MIN_POWER = 1e-14;

/** Sample rate of the wide baseband, where a dit at 100 WPM lasts 2.4 samples. */
export const WIDE_SAMPLES_PER_FRAME = 2;

/** From `startFrame` up to, and not including, `endFrame`. */
export type FrameRange = [startFrame: number, endFrame: number];
