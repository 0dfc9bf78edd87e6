import { useMutation } from '@tanstack/react-query';

import { useAdapters } from '@/hooks/app/use-adapters';
import { useApi } from '@/hooks/app/use-session';
import { useShowErrorToast } from '@/hooks/app/use-show-toast';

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
