import { createContext } from 'react';

import { useRequiredContext } from '@/utils/useRequiredContext';

export type ToastMessage = { message: string; action?: { label: string; onPress: () => void } };
type ShowToast = (toast: ToastMessage) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Raises toasts by `height` points, or lowers them when it is negative. */
export const ToastOffsetContext = createContext<(height: number) => void>(() => undefined);

/** An open sheet covers toasts, so show its errors in a `Notice` inside it. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
