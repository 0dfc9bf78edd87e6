import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { SignOutDialog } from '@/components/account/sign-out-dialog';
import { Button } from '@/components/ui/button';
import { layoutStyles } from '@/components/ui/layout';
import { QueryFailure } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { Spinner } from '@/components/ui/spinner';

/** Shown after sign-in until query, which every other screen needs, has data. */
export function StartupScreen({ query }: { query: UseQueryResult }) {
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <Screen>
      {query.error ? (
        <QueryFailure query={query}>
          <Button
            label="Sign out"
            variant="outlined"
            onPress={() => setIsConfirmingSignOut(true)}
          />
        </QueryFailure>
      ) : (
        <Spinner label="Loading" size="large" style={layoutStyles.fill} />
      )}
      {isConfirmingSignOut && (
        <SignOutDialog
          message="Your profile and RSVPs stay."
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
    </Screen>
  );
}
