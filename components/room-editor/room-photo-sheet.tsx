import { StyleSheet } from 'react-native';

import { RoomPhoto } from '@/components/profiles/room-photo';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ButtonPair } from '@/components/ui/button-pair';
import { ErrorNotice } from '@/components/ui/notice';
import { RADII } from '@/constants/theme';
import { useChangeRoomPhoto } from '@/hooks/room-editor/use-room-photos';

type RoomPhotoSheetProps = { photoUrl: string; isCover: boolean; onClose: () => void };

export function RoomPhotoSheet({ photoUrl, isCover, onClose }: RoomPhotoSheetProps) {
  const { mutate, isPending, variables, error } = useChangeRoomPhoto(photoUrl);

  function createButton(label: string, change: 'cover' | 'remove') {
    return {
      label,
      offlineAction: 'change your photos',
      isLoading: isPending && variables === change,
      isDisabled: isPending && variables !== change,
      onPress: () => mutate(change, { onSuccess: onClose }),
    };
  }

  return (
    <BottomSheet
      title={isCover ? 'Cover photo' : 'Room photo'}
      isSaving={isPending}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <ButtonPair
            secondary={createButton('Remove', 'remove')}
            primary={isCover ? undefined : { ...createButton('Make cover', 'cover'), icon: 'star' }}
          />
        </>
      }
    >
      <RoomPhoto photoUrl={photoUrl} size="large" style={styles.photo} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 3 / 2, borderRadius: RADII.block },
});
