import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { ViewingSheet } from '@/components/viewings/viewing-sheet';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useTheme } from '@/hooks/app/use-theme';
import { useViewingForm } from '@/hooks/viewings/use-viewing-form';
import { areBothSeekers, getViewingNoun } from '@/server/src/shared/viewings';
import type { Profile, Viewing } from '@/types/api.generated';

type SuggestViewingButtonProps = {
  profile: Profile;
  /** Its address or link is proposed again. */
  latestViewing: Viewing | undefined;
  onSuggested: () => void;
};

export function SuggestViewingButton({
  profile,
  latestViewing,
  onSuggested,
}: SuggestViewingButtonProps) {
  const { colors } = useTheme();
  const form = useViewingForm(profile.userId, onSuggested);
  const noun = getViewingNoun({ isMeetUp: areBothSeekers(useOwnProfile(), profile) });
  const title = `Suggest a ${noun}`;

  return (
    <>
      <Touchable
        aria-label={title}
        offlineAction={`suggest a ${noun}`}
        onPress={() => form.openSheet(latestViewing)}
        style={[styles.button, { backgroundColor: colors.accentContainer }]}
      >
        <Icon name="calendar" size={21} color="onAccentContainer" />
      </Touchable>
      {form.isOpen && <ViewingSheet title={title} firstName={profile.firstName} form={form} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
