import { createContext } from 'react';

/** The height that a toast takes under the header; 0 while none is shown. */
export const ToastHeightContext = createContext(0);
