import { createContext, use } from 'react';

export interface ToastOptions {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface Toasts {
  /** Shows a toast in place of the current one and announces it to screen readers. */
  showToast: (toast: ToastOptions) => void;
  dismissToast: () => void;
}

export const ToastsContext = createContext<Toasts | null>(null);
export const ToastVisibilityContext = createContext(false);

export function useToast(): Toasts {
  const toasts = use(ToastsContext);
  if (!toasts) throw new Error('useToast requires a ToastProvider ancestor');
  return toasts;
}
