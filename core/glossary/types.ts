export type GlossaryCategory = 'qCode' | 'abbreviation' | 'prosign';

export interface AbbrevEntry {
  category: GlossaryCategory;
  token: string;
  meaning: string;
  /** The meaning when a question mark follows, if it has its own wording. */
  question?: string;
  /** Further words under which a search finds the entry. */
  keywords?: string;
  /**
   * Stands for the token in running text, where the start of `meaning` would
   * not do. Null if the token is too often an ordinary word, number or unit.
   */
  plainText?: string | null;
}

/** An entry as it was used in a transcript. */
export interface GlossaryTerm {
  entry: AbbrevEntry;
  isQuestion: boolean;
}

/** Dits and dahs that are no symbol of the alphabet. */
export interface UnknownPattern {
  pattern: string;
}

/** A part of a transcript that a tap explains. */
export type TranscriptTerm = GlossaryTerm | UnknownPattern;
