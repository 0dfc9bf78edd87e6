import { type MutationKey, useMutationState } from '@tanstack/react-query';

/**
 * Lists the variables of the pending mutations with mutationKey, oldest first. A query applies them
 * in select and caches only confirmed data, so a failed change rolls back without undoing another.
 */
export function usePendingChanges<Change>(mutationKey: MutationKey): Change[] {
  return useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables as Change,
  });
}
