import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AddPhotoTile,
  FailedTile,
  SavedPhotoTile,
  UploadingTile,
} from '@/components/room-editor/photo-tiles';
import { RoomPhotoSheet } from '@/components/room-editor/room-photo-sheet';
import { Field } from '@/components/ui/field';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { type RoomUpload, useRoomUploads } from '@/hooks/room-editor/use-room-uploads';
import { MAX_ROOM_PHOTO_COUNT } from '@/server/src/shared/room-photos';
import { getErrorMessage, isUploadRefused } from '@/services/api/ApiErrors';

const TILE_HEIGHT = 76;

export function RoomPhotoGrid() {
  const { roomPhotoUrls } = useOwnProfile();
  const { uploads, isPicking, hasPickFailed, choosePhotos, retryUpload, discardUpload } =
    useRoomUploads();
  const [selectedUrl, setSelectedUrl] = useState<string>();
  const tileCount = roomPhotoUrls.length + uploads.length;
  const failedUpload = uploads.find(({ error }) => error);

  function renderUpload(upload: RoomUpload) {
    const { photo, error } = upload;
    if (!error) return <UploadingTile upload={upload} />;
    return isUploadRefused(error) ? (
      <FailedTile
        upload={upload}
        action={{ label: 'Remove', icon: 'close' }}
        onPress={() => discardUpload(photo)}
      />
    ) : (
      <FailedTile
        upload={upload}
        action={{ label: 'Retry', icon: 'refresh' }}
        offlineAction="upload a photo"
        onPress={() => retryUpload(photo)}
      />
    );
  }

  return (
    <Field label="Photos" hint={`${roomPhotoUrls.length} of ${MAX_ROOM_PHOTO_COUNT}`}>
      <Row wraps style={styles.grid}>
        {roomPhotoUrls.map((photoUrl, index) => (
          <View key={photoUrl} style={styles.cell}>
            <SavedPhotoTile
              photoUrl={photoUrl}
              index={index}
              onPress={() => setSelectedUrl(photoUrl)}
            />
          </View>
        ))}
        {uploads.map((upload) => (
          <View key={upload.photo.uri} style={styles.cell}>
            {renderUpload(upload)}
          </View>
        ))}
        {tileCount < MAX_ROOM_PHOTO_COUNT && (
          <View style={[styles.cell, tileCount === 0 && styles.onlyCell]}>
            <AddPhotoTile
              isPicking={isPicking}
              onPress={() => choosePhotos(MAX_ROOM_PHOTO_COUNT - tileCount)}
            />
          </View>
        )}
      </Row>
      <Text variant="caption" color="textSecondary">
        {roomPhotoUrls.length > 0
          ? 'Tap one to make it the cover or remove it.'
          : 'Start with the bedroom in daylight. Photos save right away.'}
      </Text>
      {failedUpload && (
        <Notice
          tone="danger"
          icon="alert-circle"
          title="A photo wasn’t added"
          message={getErrorMessage(failedUpload.error)}
          action={{ label: 'Discard', onPress: () => discardUpload(failedUpload.photo) }}
        />
      )}
      {hasPickFailed && (
        <Notice
          tone="danger"
          icon="alert-circle"
          title="We couldn’t open a photo"
          message="Try again, or choose another."
        />
      )}
      {selectedUrl && (
        <RoomPhotoSheet
          photoUrl={selectedUrl}
          isCover={selectedUrl === roomPhotoUrls[0]}
          onClose={() => setSelectedUrl(undefined)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -SPACING.xs },
  cell: { width: '33.33%', height: TILE_HEIGHT + 2 * SPACING.xs, padding: SPACING.xs },
  onlyCell: { width: '100%', height: 132 },
});
