import { gzipSync } from 'node:zlib';

import { LRUCache } from 'lru-cache';

const MAX_CACHED_PAGE_COUNT = 200;

const gzippedPages = new LRUCache<string, Buffer>({ max: MAX_CACHED_PAGE_COUNT });

export function getGzippedPage(cacheKey: string, renderHtml: () => string): Buffer {
  const gzippedPage = gzippedPages.get(cacheKey) ?? gzipSync(renderHtml());
  gzippedPages.set(cacheKey, gzippedPage);
  return gzippedPage;
}
