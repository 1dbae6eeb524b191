/** The band in which a tone is searched for and the waterfall is drawn. */
export const SPECTRUM_MIN_HZ = 300;
export const SPECTRUM_MAX_HZ = 1200;

/** Four bins separate two stations 100 Hz apart. */
export const SPECTRUM_BIN_WIDTH_HZ = 25;

/** Bin 0 is centred on SPECTRUM_MIN_HZ and the last bin on SPECTRUM_MAX_HZ. */
export const SPECTRUM_BIN_COUNT =
  (SPECTRUM_MAX_HZ - SPECTRUM_MIN_HZ) / SPECTRUM_BIN_WIDTH_HZ + 1;
