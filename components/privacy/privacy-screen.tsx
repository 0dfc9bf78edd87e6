import { PrivacySettings } from '@/components/privacy/privacy-settings';
import { UnsavedPrivacyNotice } from '@/components/privacy/unsaved-privacy-notice';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { QueryContent } from '@/components/ui/query-content';
import { Screen, ScreenFooter } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { usePrivacyQuery, useUnsavedPrivacyChanges } from '@/hooks/privacy/use-privacy';

function PrivacySkeleton() {
  return (
    <Skeleton repeatCount={3}>
      <Card>
        <Column gap="lg">
          <SkeletonBlock width="55%" height={18} />
          <SkeletonBlock height={MIN_TOUCH_SIZE} />
          <SkeletonBlock height={MIN_TOUCH_SIZE} />
          <SkeletonBlock height={MIN_TOUCH_SIZE} />
        </Column>
      </Card>
    </Skeleton>
  );
}

export function PrivacyScreen() {
  const navigation = useStackNavigation();
  const isCompactLayout = useIsCompactLayout();
  const privacyQuery = usePrivacyQuery({ refetchOnMount: 'always' });
  const isSaving = useUnsavedPrivacyChanges() !== undefined;
  return (
    <Screen>
      <ScreenHeader
        title="Privacy"
        trailing={isSaving && <Badge tone="accent" label="Saving…" />}
      />
      <QueryContent query={privacyQuery} skeleton={<PrivacySkeleton />}>
        {(privacy) => (
          <>
            <PrivacySettings savedPrivacy={privacy} />
            <ScreenFooter>
              {isSaving && <UnsavedPrivacyNotice />}
              <Button
                label="See my profile as others do"
                icon={isCompactLayout ? undefined : 'eye-outline'}
                variant="outlined"
                onPress={() => navigation.navigate('ProfilePreview')}
              />
            </ScreenFooter>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
