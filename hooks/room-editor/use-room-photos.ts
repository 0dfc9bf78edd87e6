import { type QueryClient, useMutation, useQueryClient } from '@tanstack/react-query';

import { OWN_PROFILE_KEY } from '@/hooks/account/use-own-profile';
import { useApi } from '@/hooks/app/use-session';
import { getRoomPhotoId } from '@/server/src/shared/room-photos';
import type { OwnProfile } from '@/types/api.generated';

export function cacheRoomPhotos(queryClient: QueryClient, roomPhotoUrls: string[]): void {
  queryClient.setQueryData<OwnProfile>(
    OWN_PROFILE_KEY,
    (profile) => profile && { ...profile, roomPhotoUrls },
  );
  // This also cancels a read that started earlier, which would restore the old roomPhotoUrls.
  void queryClient.invalidateQueries({ queryKey: OWN_PROFILE_KEY });
}

export function useChangeRoomPhoto(photoUrl: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const request = { path: { id: getRoomPhotoId(photoUrl) } };
  return useMutation({
    mutationFn: (change: 'cover' | 'remove') =>
      change === 'cover'
        ? api.put('/me/room-photos/{id}/cover', request)
        : api.delete('/me/room-photos/{id}', request),
    onSuccess: ({ roomPhotoUrls }) => cacheRoomPhotos(queryClient, roomPhotoUrls),
    // Another phone may have removed the photo.
    onError: () => void queryClient.invalidateQueries({ queryKey: OWN_PROFILE_KEY }),
  });
}
