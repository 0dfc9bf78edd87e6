/** A position in a list that ascends by sortValue, then by id. */
type SortKey = { sortValue: number; id: string };
export type PageRequest = { cursor?: SortKey; limit: number };
export type Page<Item> = { items: Item[]; nextCursor: string | null };

export const CURSOR_PATTERN = /^-?\d{1,16}_[\w-]{0,64}$/;

function formatCursor({ sortValue, id }: SortKey): string {
  return `${sortValue}_${id}`;
}

/** cursor must match CURSOR_PATTERN. */
export function parseCursor(cursor: string): SortKey {
  const separatorIndex = cursor.indexOf('_');
  return {
    sortValue: Number(cursor.slice(0, separatorIndex)),
    id: cursor.slice(separatorIndex + 1),
  };
}

function isAfter(sortValue: number, id: string, key: SortKey): boolean {
  return sortValue === key.sortValue ? id > key.id : sortValue > key.sortValue;
}

/** Selects one page from unsorted items, holding at most limit + 1 of them. */
export class PageCollector<Item> {
  private readonly entries: (SortKey & { item: Item })[] = [];

  constructor(private readonly request: PageRequest) {}

  /** addItem discards any item whose sortValue exceeds this one. */
  getMaxSortValue(): number {
    return this.entries[this.request.limit]?.sortValue ?? Infinity;
  }

  addItem(item: Item, sortValue: number, id: string): void {
    const { cursor, limit } = this.request;
    if (cursor && !isAfter(sortValue, id, cursor)) return;
    const overflowEntry = this.entries[limit];
    if (overflowEntry && isAfter(sortValue, id, overflowEntry)) return;

    const index = this.entries.findLastIndex((entry) => isAfter(sortValue, id, entry)) + 1;
    this.entries.splice(index, 0, { item, sortValue, id });
    if (overflowEntry) this.entries.pop();
  }

  getPage(): Page<Item> {
    const pageEntries = this.entries.slice(0, this.request.limit);
    const lastEntry = pageEntries.at(-1);
    const hasNextPage = this.entries.length > pageEntries.length;
    return {
      items: pageEntries.map((entry) => entry.item),
      nextCursor: hasNextPage && lastEntry ? formatCursor(lastEntry) : null,
    };
  }
}

export function selectPage<Item>(
  items: Item[],
  request: PageRequest,
  getSortKey: (item: Item) => SortKey,
): Page<Item> {
  const collector = new PageCollector<Item>(request);
  for (const item of items) {
    const { sortValue, id } = getSortKey(item);
    collector.addItem(item, sortValue, id);
  }
  return collector.getPage();
}

export function mapPage<Item, Result>(
  page: Page<Item>,
  mapItem: (item: Item) => Result,
): Page<Result> {
  return { items: page.items.map(mapItem), nextCursor: page.nextCursor };
}
