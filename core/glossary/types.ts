export type GlossaryCategory = 'qCode' | 'abbreviation' | 'prosign';

export interface AbbrevEntry {
  category: GlossaryCategory;
  token: string;
  meaning: string;
  /** The meaning when a question mark follows, if it has its own wording. */
  question?: string;
}

/** An entry as it was used in a transcript. */
export interface GlossaryTerm {
  entry: AbbrevEntry;
  isQuestion: boolean;
}
