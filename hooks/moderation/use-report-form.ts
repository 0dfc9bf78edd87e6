import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { useAdapters } from '@/hooks/app/use-adapters';
import { useApi } from '@/hooks/app/use-session';
import { useWriteQueue } from '@/hooks/app/use-write-queue';
import { discardQueuedPicks } from '@/hooks/picks/pick-write';
import { PICKS_KEY } from '@/hooks/picks/use-picks';
import type { ModerationTarget } from '@/utils/moderation/moderation-target';
import { reportFormSchema } from '@/utils/moderation/report-form';

export type ReportForm = ReturnType<typeof useReportForm>;

export function useReportForm({ userId, eventId }: ModerationTarget, onReported: () => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  const writeQueue = useWriteQueue();
  const { playHaptic } = useAdapters();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { presetReason: '', details: '' },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (reason: string) =>
      eventId
        ? api.post('/events/{id}/reports', { path: { id: eventId }, body: { reason } })
        : api.post('/reports', { body: { targetId: userId, reason } }),
    onSuccess() {
      discardQueuedPicks(writeQueue, userId);
      void queryClient.invalidateQueries({ queryKey: PICKS_KEY });
      reset();
      onReported();
    },
  });

  const submitReport = handleSubmit(
    ({ reason }) => mutate(reason),
    () => playHaptic('error'),
  );
  return { control, submitReport, isPending, error };
}
