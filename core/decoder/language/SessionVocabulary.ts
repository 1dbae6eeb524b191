import { LanguageState } from './LanguageState';

/** The words that a session's channels have copied, which other stations repeat. */
export class SessionVocabulary {
  language = new LanguageState();
}
