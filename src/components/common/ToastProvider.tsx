import { useEffect, useState, type ReactNode } from 'react';

import { ToastContext, type ToastContent } from '../../contexts/ToastContext';
import { Toast } from './Toast';

const TOAST_DURATION_MS = 5000;

interface ToastProviderProps {
  /** A hidden toast still expires on time. */
  isHidden: boolean;
  children: ReactNode;
}

/** Shows the latest toast over `children`. */
export function ToastProvider({ isHidden, children }: ToastProviderProps): ReactNode {
  const [content, setContent] = useState<ToastContent>();

  useEffect(() => {
    if (!content) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setContent(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [content]);

  function runAction(): void {
    setContent(undefined);
    content?.onAction();
  }

  return (
    <ToastContext value={setContent}>
      {children}
      {content && !isHidden && <Toast {...content} onAction={runAction} />}
    </ToastContext>
  );
}
