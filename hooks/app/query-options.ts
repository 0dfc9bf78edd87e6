import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

import { MINUTE_MS } from '@/server/src/shared/durations';
import type { Page } from '@/services/api/ApiTypes';

export type PagedData<Item> = InfiniteData<Page<Item>>;
export type PagedQuery = UseInfiniteQueryResult<InfiniteData<unknown>>;

/** For useInfiniteQuery. pageParam is the cursor of the page to fetch. */
export const PAGED_QUERY_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <LastPage extends Page<unknown>>(page: LastPage) =>
    page.nextCursor ?? undefined,
};

/** For results that are not worth keeping offline, such as those of a search. */
export const TRANSIENT_QUERY_OPTIONS = {
  gcTime: 5 * MINUTE_MS,
  meta: { persistence: 'none' },
} as const;

export function flattenPages<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Replaces each item with the result of transform, and removes it if that is undefined. */
export function mapPageItems<PageData extends Page<unknown>>(
  data: InfiniteData<PageData>,
  transform: (item: PageData['items'][number]) => PageData['items'][number] | undefined,
): InfiniteData<PageData> {
  const mapPage = (page: PageData) => ({
    ...page,
    items: page.items.flatMap((item) => transform(item) ?? []),
  });
  return { ...data, pages: data.pages.map(mapPage) };
}
