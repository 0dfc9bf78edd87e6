import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useState,
} from 'react';

// iOS dismisses a modal asynchronously, even without an animation.
const DISMISSAL_DELAY_MS = 100;

export const ModalQueueContext = createContext<
  [string[], Dispatch<SetStateAction<string[]>>] | null
>(null);

/** Shows modals one at a time, because iOS refuses to present one while another is open. */
export function ModalQueueProvider({ children }: PropsWithChildren) {
  const queueState = useState<string[]>([]);
  return <ModalQueueContext value={queueState}>{children}</ModalQueueContext>;
}

/** True while the caller's screen is focused and every earlier modal has closed. */
export function useIsModalVisible(): boolean {
  const queueState = use(ModalQueueContext);
  if (!queueState) throw new Error('useIsModalVisible requires a ModalQueueProvider');
  const [[firstModalId], setModalIds] = queueState;
  const modalId = useId();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    setModalIds((modalIds) => [...modalIds, modalId]);
    // After a quick refocus modalId is queued twice, so only its first entry is removed.
    const dequeueModal = () =>
      setModalIds((modalIds) => modalIds.filter((_, index) => index !== modalIds.indexOf(modalId)));
    return () => void setTimeout(dequeueModal, DISMISSAL_DELAY_MS);
  }, [isFocused, modalId, setModalIds]);

  return isFocused && (firstModalId === undefined || firstModalId === modalId);
}
