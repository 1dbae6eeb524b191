import { createContext } from 'react';

import type { Alphabet } from '@/core/settings/settings';

/** The alphabet in which received words are shown. The app provides the setting. */
export const AlphabetContext = createContext<Alphabet>('latin');
