/** What one station told the other. Text is in upper case, as it was sent. */
export interface Exchange {
  /** Three digits. */
  report: string | null;
  name: string | null;
  qth: string | null;
  /** The two-letter code of a US state or Canadian province. */
  state: string | null;
  /** A park or summit, such as `US-4011` or `G/LD-001`. */
  reference: string | null;
  serial: number | null;
}

/** What one station sent without an over of the other in between. */
export interface Turn {
  text: string;
  /** The other station's preceding text, which may ask for a value. */
  prompt?: string;
  /** True if only the order of the overs suggests that it is part of the contact. */
  isPresumed?: boolean;
}

/** A turn, or the part of it that follows a word such as SRI. */
export interface Passage {
  words: string[];
  /** `words` with the commas, which end the name of a town. */
  punctuatedWords: string[];
  prompt: string;
  /** True if it corrects a value, or repeats one on request. */
  isCorrection: boolean;
  isPresumed: boolean;
}

export interface ExchangeContext {
  /** The other station's values, which show the form of the exchange. */
  counterpart: Exchange;
  /** True in a contest, where the number after the report is a serial number. */
  isSerialDue: boolean;
  /** The state codes that the sender's call sign allows. */
  homeStates: ReadonlySet<string>;
}

/** One statement of a value. */
export interface Mention {
  /** The legible copies of a value that was sent once or several times in a row. */
  copies: string[];
  /**
   * - `label`: a word such as RST introduces it.
   * - `position`: it stands where such a value usually does.
   * - `echo`: it probably confirms the other station's value, or is a third's.
   */
  evidence: 'label' | 'position' | 'echo';
}

export type MentionFinder = (
  passage: Passage,
  context: ExchangeContext,
) => Mention[];
