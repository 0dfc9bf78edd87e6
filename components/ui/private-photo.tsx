import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/hooks/app/use-adapters';
import { usePhotoDisplayListener } from '@/hooks/app/use-photo-display-listener';
import { useSession } from '@/hooks/app/use-session';
import { getAuthorizationHeader } from '@/services/api/ApiClient';

type PrivatePhotoProps = Pick<ImageProps, 'contentFit' | 'onLoad' | 'onError'> & {
  photoUrl: string;
};

/** Fills its parent with a photo that only a signed-in user can download. */
export function PrivatePhoto({ photoUrl, ...imageProps }: PrivatePhotoProps) {
  const { apiUrl } = useAdapters();
  const { session } = useSession();
  const onDisplay = usePhotoDisplayListener();
  if (!session) return null;
  // A disk cache would outlive the session and the owner's choice to hide the photo.
  return (
    <Image
      source={{ uri: apiUrl + photoUrl, headers: getAuthorizationHeader(session.token) }}
      cachePolicy="memory"
      recyclingKey={photoUrl}
      accessibilityLabel=""
      onDisplay={onDisplay}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
