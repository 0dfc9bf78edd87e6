import { Notice } from '@/components/ui/notice';
import { ScreenSubheader } from '@/components/ui/screen';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';

/** Links to Me while searchStatus keeps the user's profile out of Discover. */
export function UnlistedNotice() {
  const navigation = useStackNavigation();
  const { searchStatus } = useOwnProfile();
  if (searchStatus === 'active') return null;
  return (
    <ScreenSubheader>
      <Notice
        tone="accent"
        icon="eye-off"
        title="Others don’t see you here"
        message={searchStatus === 'found' ? 'You finished your search.' : 'Your search is paused.'}
        action={{ label: 'Change', onPress: () => navigation.navigate('Tabs', { screen: 'Me' }) }}
      />
    </ScreenSubheader>
  );
}
