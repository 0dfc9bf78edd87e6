import { useNavigation } from '@react-navigation/native';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { TRANSIENT_QUERY_OPTIONS } from '@/hooks/app/query-options';
import { setWriteUnfinished } from '@/hooks/app/unfinished-writes';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useSession } from '@/hooks/app/use-session';
import { useShowToast } from '@/hooks/app/use-show-toast';
import { cacheRoomPhotos } from '@/hooks/room-editor/use-room-photos';
import type { PickedRoomPhoto } from '@/services/device/Adapters';

const UPLOADS_KEY = ['room-uploads'];

export type RoomUpload = {
  photo: PickedRoomPhoto;
  /** From 0 to 1. */
  progress: number;
  error?: unknown;
};

/** Picks photos and uploads them in order. The uploads continue when the screen closes. */
export function useRoomUploads() {
  const { api, draftStore } = useSession();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { pickRoomPhotos } = useAdapters();
  const { data: uploads = [] } = useQuery<RoomUpload[]>({
    queryKey: UPLOADS_KEY,
    queryFn: skipToken,
    ...TRANSIENT_QUERY_OPTIONS,
    gcTime: Infinity,
  });

  function updateUploads(update: (current: RoomUpload[]) => RoomUpload[]) {
    const nextUploads = update(queryClient.getQueryData<RoomUpload[]>(UPLOADS_KEY) ?? []);
    queryClient.setQueryData(UPLOADS_KEY, nextUploads);
    setWriteUnfinished(draftStore, 'roomUpload', nextUploads.length > 0);
  }

  function changeUpload(photo: PickedRoomPhoto, changes: Partial<RoomUpload>) {
    updateUploads((current) =>
      current.map((item) => (item.photo.uri === photo.uri ? { ...item, ...changes } : item)),
    );
  }

  function discardUpload(photo: PickedRoomPhoto) {
    updateUploads((current) => current.filter((item) => item.photo.uri !== photo.uri));
    photo.deleteFile();
  }

  const photoUpload = useMutation({
    scope: { id: 'room-uploads' },
    mutationFn: (photo: PickedRoomPhoto) =>
      api.post('/me/room-photos', {
        body: photo.formData,
        onProgress: (progress) => changeUpload(photo, { progress }),
      }),
    onSuccess({ roomPhotoUrls }, photo) {
      cacheRoomPhotos(queryClient, roomPhotoUrls);
      discardUpload(photo);
    },
    onError(error, photo) {
      changeUpload(photo, { error });
      if (!navigation.isFocused()) showToast('A photo of your room wasn’t added.', 'alert-circle');
    },
  });

  const photoPick = useMutation({
    mutationFn: (maxCount: number) => pickRoomPhotos(maxCount),
    onSuccess({ photos }) {
      updateUploads((current) => [...current, ...photos.map((photo) => ({ photo, progress: 0 }))]);
      for (const photo of photos) photoUpload.mutate(photo);
    },
  });

  return {
    uploads,
    isPicking: photoPick.isPending,
    hasPickFailed: photoPick.isError || photoPick.data?.hasUnreadablePhoto === true,
    choosePhotos: photoPick.mutate,
    discardUpload,
    retryUpload(this: void, photo: PickedRoomPhoto) {
      changeUpload(photo, { progress: 0, error: undefined });
      photoUpload.mutate(photo);
    },
  };
}
