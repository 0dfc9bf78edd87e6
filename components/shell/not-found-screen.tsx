import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { useCloseScreen } from '@/hooks/app/use-close-screen';

export function NotFoundScreen() {
  const closeScreen = useCloseScreen();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState title="Nobody’s home" message="That link doesn’t lead anywhere in Housewarm.">
          <Button label="Back to Housewarm" icon="home" onPress={closeScreen} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
