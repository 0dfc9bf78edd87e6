import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useForm } from 'react-hook-form';

import { useAdapters } from '@/hooks/app/use-adapters';
import { useShowToast } from '@/hooks/app/use-show-toast';
import { useQueueHostAction } from '@/hooks/hosting/use-host-actions';
import { walkInFormSchema } from '@/utils/hosting/walk-in-form';

type WalkInFormOptions = {
  eventId: string;
  confirmsCapacityIncrease: boolean;
  onAdded: () => void;
};

export function useWalkInForm({ eventId, confirmsCapacityIncrease, onAdded }: WalkInFormOptions) {
  const { playHaptic } = useAdapters();
  const showToast = useShowToast();
  const queueAction = useQueueHostAction(eventId);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(walkInFormSchema),
    defaultValues: { firstName: '', role: 'seeker' as const, isAdult: false },
  });

  const submitWalkIn = handleSubmit(
    ({ firstName, role }) => {
      const walkInId = randomUUID();
      queueAction({ type: 'addWalkIn', walkInId, firstName, role, confirmsCapacityIncrease });
      showToast(`${firstName} is checked in`);
      reset();
      onAdded();
    },
    () => playHaptic('error'),
  );
  return { control, submitWalkIn };
}
