import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '@/hooks/app/use-adapters';
import type { StreamMessage } from '@/types/api.generated';

type MessageOfType<Type> = Extract<StreamMessage, { type: Type }>;

/** Calls onMessage for each stream message of that type. A type without a listener is ignored. */
export function useStreamMessage<Type extends StreamMessage['type']>(
  type: Type,
  onMessage: (message: MessageOfType<Type>) => void,
): void {
  const { stream } = useAdapters();
  const handleMessage = useEffectEvent((message: StreamMessage) => {
    if (message.type === type) onMessage(message as MessageOfType<Type>);
  });
  useEffect(() => stream.onMessage((message) => handleMessage(message)), [stream]);
}
