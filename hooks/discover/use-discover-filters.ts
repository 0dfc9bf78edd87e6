import { useState } from 'react';
import { z } from 'zod';

import { useStoredDraft } from '@/hooks/app/use-stored-draft';
import { PROFILE_ROLES } from '@/server/src/shared/profile-fields';

const filtersSchema = z
  .object({
    role: z.enum(PROFILE_ROLES),
    isViable: z.boolean(),
    hasBudgetOverlap: z.boolean(),
    isPetCompatible: z.boolean(),
  })
  .partial();

export type DiscoverFilters = z.infer<typeof filtersSchema>;

/** The filters of Discover, which outlast a restart. The search text is not among them. */
export function useDiscoverFilters() {
  const { initialValue, saveDraft } = useStoredDraft('discover-filters', filtersSchema);
  const [filters, setFilters] = useState<DiscoverFilters>(initialValue ?? {});

  function saveFilters(nextFilters: DiscoverFilters) {
    setFilters(nextFilters);
    saveDraft(nextFilters);
  }

  return { filters, saveFilters };
}
