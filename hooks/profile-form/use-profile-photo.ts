import { useMutation, useQueryClient } from '@tanstack/react-query';

import { ACCOUNT_KEY, useAccount } from '@/hooks/account/use-account';
import { OWN_PROFILE_KEY } from '@/hooks/account/use-own-profile';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useApi } from '@/hooks/app/use-session';
import type { PickedPhoto } from '@/services/device/Adapters';

export type ProfilePhoto = ReturnType<typeof useProfilePhoto>;

/** Picks, uploads and removes the photo. Each change is saved at once, even without a profile. */
export function useProfilePhoto({ onSaveError }: { onSaveError: () => void }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { pickPhoto } = useAdapters();
  const account = useAccount();

  const photoSave = useMutation({
    mutationFn: (photo: PickedPhoto | null) =>
      photo ? api.put('/me/photo', { body: photo.formData }) : api.delete('/me/photo'),
    onSuccess({ photoUrl }, photo) {
      for (const queryKey of [ACCOUNT_KEY, OWN_PROFILE_KEY]) {
        queryClient.setQueryData<object>(queryKey, (record) => record && { ...record, photoUrl });
        // This also cancels a read that started earlier, which would restore the old photoUrl.
        void queryClient.invalidateQueries({ queryKey });
      }
      photo?.deleteFile();
    },
    onError: onSaveError,
  });

  const photoPick = useMutation({
    mutationFn: () => pickPhoto(),
    onSuccess(result) {
      if (result.status === 'picked') photoSave.mutate(result);
    },
  });

  return {
    photoUrl: account.photoUrl,
    isBusy: photoPick.isPending || photoSave.isPending,
    isUploading: photoSave.isPending && photoSave.variables !== null,
    isAccessDenied: photoPick.data?.status === 'denied',
    hasPickFailed: photoPick.isError,
    saveError: photoSave.error,
    choosePhoto() {
      photoSave.reset();
      photoPick.mutate();
    },
    removePhoto() {
      photoPick.reset();
      photoSave.mutate(null);
    },
    retrySave() {
      if (photoSave.isError) photoSave.mutate(photoSave.variables);
    },
  };
}
