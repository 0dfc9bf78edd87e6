import { getLocales } from 'expo-localization';
import { useSyncExternalStore } from 'react';
import { z } from 'zod';

import { useAccount } from '@/hooks/account/use-account';
import { useSession } from '@/hooks/app/use-session';
import { useStoredDraft } from '@/hooks/app/use-stored-draft';
import type { Account } from '@/types/api.generated';
import { getDefaultCurrency } from '@/utils/profile-form/currencies';
import {
  createEmptyProfileValues,
  profileDraftSchema,
} from '@/utils/profile-form/profile-form-values';

const DRAFT_NAME = 'onboarding';

const onboardingDraftSchema = profileDraftSchema.extend({
  /** Once a Save is 'sent', the profile may exist. 'edited' means that values may differ from it. */
  saveState: z.enum(['unsent', 'sent', 'edited']).default('unsent'),
});

function createInitialDraft({ webGuest }: Account): z.infer<typeof onboardingDraftSchema> {
  const currency = getDefaultCurrency(getLocales()[0]?.currencyCode);
  const values = {
    ...createEmptyProfileValues(currency),
    ...(webGuest && { firstName: webGuest.firstName, role: webGuest.role }),
  };
  return { section: 'basics', values, saveState: 'unsent' };
}

export function useOnboardingDraft() {
  const account = useAccount();
  const { initialValue, saveDraft, removeDraft } = useStoredDraft(
    DRAFT_NAME,
    onboardingDraftSchema,
  );
  return { initialDraft: initialValue ?? createInitialDraft(account), saveDraft, removeDraft };
}

/** True while onboarding holds answers that a profile from an earlier Save would lack. */
export function useHasUnsavedOnboardingEdits(): boolean {
  const { draftStore } = useSession();
  return useSyncExternalStore(
    draftStore.subscribe,
    () =>
      onboardingDraftSchema.safeParse(draftStore.getDraft(DRAFT_NAME)).data?.saveState === 'edited',
  );
}
