import { Image } from 'expo-image';
import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import roomPlaceholder from '@/assets/images/room-placeholder.webp';
import { Icon } from '@/components/ui/icon';
import { PrivatePhoto } from '@/components/ui/private-photo';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useTheme } from '@/hooks/app/use-theme';
import type { PhotoSize } from '@/server/src/shared/room-photos';

type RoomPhotoProps = {
  photoUrl: string;
  size: PhotoSize;
  contentFit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
};

/** Unmounts after a failure while the app is offline, so that it loads again on reconnecting. */
function ReloadingPhoto(photoProps: Pick<RoomPhotoProps, 'photoUrl' | 'contentFit'>) {
  const isOffline = useIsOffline();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed && isOffline) return null;
  return (
    <PrivatePhoto
      onLoad={() => setHasFailed(false)}
      onError={() => setHasFailed(true)}
      {...photoProps}
    />
  );
}

/** An icon, then the small copy, then the large one: each layer shows until the next has loaded. */
export function RoomPhoto({ photoUrl, size, contentFit = 'cover', style }: RoomPhotoProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.surfaceMuted }, style]}>
      <Icon name="image-outline" size={24} color="borderStrong" />
      <ReloadingPhoto photoUrl={`${photoUrl}?size=small`} contentFit={contentFit} />
      {size === 'large' && <ReloadingPhoto photoUrl={photoUrl} contentFit={contentFit} />}
    </View>
  );
}

type RoomThumbnailProps = {
  profile: { roomPhotoUrls?: string[] };
  width: number;
  /** Defaults to three quarters of width. */
  height?: number;
};

/** The room's cover, or a drawn room if it has no photo that the viewer may see. */
export function RoomThumbnail({ profile, width, height = width * 0.75 }: RoomThumbnailProps) {
  const coverUrl = profile.roomPhotoUrls?.[0];
  const style = { width, height, borderRadius: height / 4 };
  if (coverUrl) return <RoomPhoto photoUrl={coverUrl} size="small" style={style} />;
  return <Image source={roomPlaceholder} accessibilityLabel="" style={style} />;
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
