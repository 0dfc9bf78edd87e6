import { useState } from 'react';

import { RoomThumbnail } from '@/components/profiles/room-photo';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ButtonPair } from '@/components/ui/button-pair';
import { layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useRoomPhotoInvitation } from '@/hooks/room-editor/use-room-photo-invitation';

/** Opens once, after a holder's onboarding. */
export function RoomPhotoInvitation() {
  const navigation = useStackNavigation();
  const profile = useOwnProfile();
  const { initialValue, removeDraft } = useRoomPhotoInvitation();
  const [isOpen, setIsOpen] = useState(initialValue === true);

  function closeSheet() {
    removeDraft();
    setIsOpen(false);
  }

  function openRoomEditor() {
    closeSheet();
    navigation.navigate('EditRoom');
  }

  if (!isOpen || profile.role !== 'holder') return null;
  return (
    <BottomSheet
      title="Show off your room"
      onClose={closeSheet}
      footer={
        <ButtonPair
          secondary={{ label: 'Later', onPress: closeSheet }}
          primary={{ label: 'Add photos', icon: 'images', onPress: openRoomEditor }}
        />
      }
    >
      <Row gap="xl">
        <RoomThumbnail profile={profile} width={112} />
        <Text color="textSecondary" style={layoutStyles.fill}>
          Your first photo leads your card in Discover. You can also add photos and details later,
          in Me.
        </Text>
      </Row>
    </BottomSheet>
  );
}
