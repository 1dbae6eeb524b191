export interface NumericRange {
  min: number;
  max: number;
  step: number;
}

export const SERIAL_NUMBER_RANGE: NumericRange = {
  min: 1,
  max: 99_999,
  step: 1,
};
export const SEND_WPM_RANGE: NumericRange = { min: 5, max: 40, step: 1 };
export const SEND_TONE_HZ_RANGE: NumericRange = {
  min: 400,
  max: 1000,
  step: 10,
};
export const REPEAT_INTERVAL_S_RANGE: NumericRange = {
  min: 5,
  max: 120,
  step: 1,
};
/** Peak amplitude of the sent tone as a fraction of full scale. */
export const OUTPUT_LEVEL_RANGE: NumericRange = {
  min: 0.05,
  max: 1,
  step: 0.05,
};
export const MANUAL_GAIN_DB_RANGE: NumericRange = { min: 0, max: 60, step: 1 };
export const MANUAL_THRESHOLD_RANGE: NumericRange = {
  min: 0,
  max: 1,
  step: 0.01,
};

export const MAX_MESSAGE_LENGTH = 500;

export const BYTES_PER_MB = 1_000_000;
/** Audio is not saved while the disk has less free space than this. */
export const MIN_FREE_BYTES = 200 * BYTES_PER_MB;

export const MS_PER_MINUTE = 60_000;
/** A WAV file is read in chunks, so only its transcript needs memory. */
export const MAX_WAV_IMPORT_MINUTES = 8 * 60;
/** The demuxer of a compressed file keeps an index of its packets in memory. */
export const MAX_COMPRESSED_IMPORT_MINUTES = 2 * 60;
