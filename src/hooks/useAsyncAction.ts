import { useRef, useState } from 'react';

import { logError } from '@/lib/logError';

/**
 * Runs the final action of a form. Calls are ignored while an action is pending and after one has
 * succeeded, so that a double tap cannot repeat it while the form is closing.
 */
export function useAsyncAction() {
  const isLocked = useRef(false);
  const [status, setStatus] = useState<'idle' | 'pending' | 'succeeded' | 'failed'>('idle');

  const runAction = (action: () => Promise<void>) => {
    if (isLocked.current) return;
    isLocked.current = true;
    setStatus('pending');
    action().then(
      () => setStatus('succeeded'),
      (error: unknown) => {
        logError(error);
        isLocked.current = false;
        setStatus('failed');
      },
    );
  };

  return { status, runAction };
}
