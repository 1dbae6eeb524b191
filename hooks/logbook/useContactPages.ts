import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useQuery } from '@/hooks/useQuery';
import { useStores } from '@/hooks/useStores';
import { ContactPager } from '@/services/logbook/ContactPager';
import type { ContactFilter } from '@/services/logbook/listContacts';

/** About five screens of rows. */
const PAGE_SIZE = 50;

/** Loads the contacts of the memoized `filter` a page at a time, and keeps them current. */
export function useContactPages(filter: ContactFilter) {
  const { database, logbook } = useStores();
  const revision = useStore(logbook, (state) => state.revision);
  const pager = useMemo(
    () => new ContactPager(database, filter),
    [database, filter],
  );
  const [request, setRequest] = useState({ filter, itemCount: PAGE_SIZE });
  const itemCount = request.filter === filter ? request.itemCount : PAGE_SIZE;
  const pages = useQuery(
    useCallback(
      () => pager.loadItems(itemCount, revision),
      [pager, itemCount, revision],
    ),
  );

  function loadNextPage() {
    if (pages.status === 'success' && pages.data.hasMore) {
      setRequest({
        filter: pages.data.filter,
        itemCount: pages.data.items.length + PAGE_SIZE,
      });
    }
  }

  return { ...pages, loadNextPage };
}
