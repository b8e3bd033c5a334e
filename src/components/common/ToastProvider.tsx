import { createContext, type ReactNode, useCallback, useContext, useEffect, useState } from 'react';
import { ToastMessage } from './ToastMessage';

const TOAST_DURATION_MS = 4000;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Sets the height of a screen's own bottom controls, which toasts must not cover. */
export const ToastOffsetContext = createContext<(offset: number) => void>(() => undefined);

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps) {
  // An object, so that repeating the same message restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const [offset, setOffset] = useState(0);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      <ToastOffsetContext value={setOffset}>{children}</ToastOffsetContext>
      <ToastMessage message={toast?.message} offset={offset} />
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) {
    throw new Error('useToast was called outside a ToastProvider');
  }
  return showToast;
}
