import { useMutation } from '@tanstack/react-query';

import { useAdapters } from '@/hooks/app/use-adapters';
import { useApi, useSession } from '@/hooks/app/use-session';
import { useShowErrorToast, useShowToast } from '@/hooks/app/use-show-toast';

const EXPORT_FILE_NAME = 'housewarm-data.json';

export function useExportAccount() {
  const api = useApi();
  const { shareJsonFile } = useAdapters();
  const showErrorToast = useShowErrorToast();
  return useMutation({
    async mutationFn() {
      const accountExport = await api.get('/me/export');
      await shareJsonFile(EXPORT_FILE_NAME, JSON.stringify(accountExport, null, 2));
    },
    onError: showErrorToast,
  });
}

export function useDeleteAccount() {
  const { api, endSession } = useSession();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: () => api.delete('/me'),
    async onSuccess() {
      await endSession();
      showToast('Your account has been deleted.');
    },
  });
}
