import type { UseQueryResult } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/button';
import { layoutStyles } from '@/components/ui/layout';
import { QueryFailure } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { useSignOut } from '@/hooks/account/use-sign-in';
import { useTheme } from '@/hooks/app/use-theme';

/** Shown after sign-in until query, which every other screen needs, has data. */
export function StartupScreen({ query }: { query: UseQueryResult }) {
  const { colors } = useTheme();
  const signOut = useSignOut();
  return (
    <Screen>
      {query.error ? (
        <QueryFailure query={query}>
          <Button label="Sign out" variant="outlined" onPress={signOut} />
        </QueryFailure>
      ) : (
        <ActivityIndicator
          aria-label="Loading"
          size="large"
          color={colors.primary}
          style={layoutStyles.fill}
        />
      )}
    </Screen>
  );
}
