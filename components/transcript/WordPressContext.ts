import { createContext } from 'react';

/** If set, receives the text of each tapped word, instead of the glossary. */
export const WordPressContext = createContext<((text: string) => void) | null>(
  null,
);
