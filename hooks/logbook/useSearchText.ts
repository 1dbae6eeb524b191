import { useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';

/** The Logbook's search text. It clears when a contact is added, so as not to hide it. */
export function useSearchText(): [string, (text: string) => void] {
  const { logbook } = useStores();
  const lastAddedId = useStore(logbook, (state) => state.lastAddedContactId);
  const [search, setSearch] = useState({ text: '', lastAddedId });
  return [
    search.lastAddedId === lastAddedId ? search.text : '',
    (text) => setSearch({ text, lastAddedId }),
  ];
}
