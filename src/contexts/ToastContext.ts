import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ToastContent {
  message: string;
  actionLabel: string;
  onAction: () => void;
}

type ShowToast = (content: ToastContent) => void;

export const ToastContext = createContext<ShowToast | undefined>(undefined);

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
