import { createContext, use } from 'react';

import type { IconName } from '@/constants/icons';
import { getErrorMessage } from '@/services/api/ApiErrors';

export type ShowToast = (message: string, icon?: IconName) => void;

export const ShowToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastHost');
  return showToast;
}

export function useShowErrorToast(): (error: unknown) => void {
  const showToast = useShowToast();
  return (error) => showToast(getErrorMessage(error), 'alert-circle');
}
