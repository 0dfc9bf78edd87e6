import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useAdapters } from '@/hooks/app/use-adapters';
import { useApi } from '@/hooks/app/use-session';
import { useStoredDraft } from '@/hooks/app/use-stored-draft';
import { useWriteQueue } from '@/hooks/app/use-write-queue';
import { discardQueuedPicks } from '@/hooks/picks/pick-write';
import { PICKS_KEY } from '@/hooks/picks/use-picks';
import type { ModerationTarget } from '@/utils/moderation/moderation-target';
import { reportFormSchema } from '@/utils/moderation/report-form';

const EMPTY_VALUES = { presetReason: '', details: '' };
const draftSchema = z.object({ presetReason: z.string(), details: z.string() });

export type ReportForm = ReturnType<typeof useReportForm>;

export function useReportForm({ userId, eventId }: ModerationTarget, onReported: () => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  const writeQueue = useWriteQueue();
  const { playHaptic } = useAdapters();
  const draft = useStoredDraft(`report/${eventId ?? userId}`, draftSchema);
  const { control, handleSubmit, reset, subscribe } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: draft.initialValue ?? EMPTY_VALUES,
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          values.presetReason || values.details ? draft.saveDraft(values) : draft.removeDraft(),
      }),
    [subscribe, draft],
  );
  const { mutate, isPending, error } = useMutation({
    mutationFn: (reason: string) =>
      eventId
        ? api.post('/events/{id}/reports', { path: { id: eventId }, body: { reason } })
        : api.post('/reports', { body: { targetId: userId, reason } }),
    onSuccess() {
      discardQueuedPicks(writeQueue, userId);
      void queryClient.invalidateQueries({ queryKey: PICKS_KEY });
      draft.removeDraft();
      reset(EMPTY_VALUES);
      onReported();
    },
  });

  const submitReport = handleSubmit(
    ({ reason }) => mutate(reason),
    () => playHaptic('error'),
  );
  return { control, submitReport, isPending, error };
}
