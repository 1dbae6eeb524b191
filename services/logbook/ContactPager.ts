import type { SqlExecutor } from '@/services/database/SqlConnection';

import {
  listContacts,
  type ContactFilter,
  type ListedContact,
} from './listContacts';

/** The start of the list that `filter` selects. */
export interface ContactPages {
  filter: ContactFilter;
  items: ListedContact[];
  hasMore: boolean;
}

/** Loads a growing list without querying its earlier pages again. */
export class ContactPager {
  private cache: { revision: number; items: ListedContact[] } | null = null;

  constructor(
    private readonly executor: SqlExecutor,
    private readonly filter: ContactFilter,
  ) {}

  /** Returns the first `itemCount` items. A new `revision` reloads them all. */
  async loadItems(itemCount: number, revision: number): Promise<ContactPages> {
    const cachedItems =
      this.cache?.revision === revision
        ? this.cache.items.slice(0, itemCount)
        : [];
    const newItems = await listContacts(this.executor, this.filter, {
      offset: cachedItems.length,
      limit: itemCount - cachedItems.length,
    });
    const items = cachedItems.concat(newItems);
    this.cache = { revision, items };
    return { filter: this.filter, items, hasMore: items.length === itemCount };
  }
}
