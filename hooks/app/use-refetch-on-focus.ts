import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Refetches stale data when the user returns to a screen that stayed mounted. */
export function useRefetchOnFocus({
  isStale,
  refetch,
}: Pick<UseQueryResult, 'isStale' | 'refetch'>): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (isStale)
      return navigation.addListener('focus', () => void refetch({ cancelRefetch: false }));
  }, [navigation, isStale, refetch]);
}
