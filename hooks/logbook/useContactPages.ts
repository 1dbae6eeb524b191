import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
} from '@tanstack/react-query';

import { useStores } from '@/hooks/useStores';
import {
  listContacts,
  type ContactFilter,
  type ListedContact,
} from '@/services/logbook/listContacts';
import { LOGBOOK_QUERY_KEY } from '@/store/logbook/writeLogbook';

/** About five screens of rows. */
const PAGE_SIZE = 50;

/** The items stay with their `filter` while those of a new one load. */
export interface ContactPages {
  filter: ContactFilter;
  items: ListedContact[];
}

/** Loads the contacts of `filter` a page at a time, and keeps them current. */
export function useContactPages(filter: ContactFilter) {
  const { database } = useStores();
  const isFocused = useIsFocused();
  const query = useInfiniteQuery({
    queryKey: [LOGBOOK_QUERY_KEY, 'contacts', filter],
    queryFn: async ({ pageParam: offset }): Promise<ContactPages> => ({
      filter,
      items: await listContacts(database, filter, { offset, limit: PAGE_SIZE }),
    }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.items.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null,
    select: joinPages,
    // A hidden list must not reload its pages for each contact logged on Decode.
    enabled: isFocused,
    placeholderData: keepPreviousData,
    // A list that is shown again starts at its top, and needs only one page.
    gcTime: 0,
  });

  function loadNextPage(): void {
    if (isFocused && query.hasNextPage) {
      query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return { query, loadNextPage };
}

function joinPages({ pages }: InfiniteData<ContactPages>): ContactPages {
  return {
    filter: pages[0].filter,
    items: pages.flatMap((page) => page.items),
  };
}
