import { createContext, use } from 'react';

import type { RecordCache } from '@/services/api/RecordCache';

export const RecordCacheContext = createContext<RecordCache | null>(null);

export function useRecordCache(): RecordCache {
  const recordCache = use(RecordCacheContext);
  if (!recordCache) throw new Error('useRecordCache requires a SessionProvider');
  return recordCache;
}
