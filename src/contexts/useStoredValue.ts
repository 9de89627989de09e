import { useEffect, useState } from 'react';

import { logError } from '@/lib/logError';

/** Calls `readValue` once, and again on `retryRead`. `value` is null until a read succeeds. */
export function useStoredValue<Value>(readValue: () => Promise<Value>) {
  const [value, setValue] = useState<Value | null>(null);
  const [hasReadFailed, setHasReadFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    readValue().then(setValue, (error: unknown) => {
      logError(error);
      setHasReadFailed(true);
    });
  }, [readValue, retryCount]);

  return { value, setValue, hasReadFailed, retryRead: () => setRetryCount((count) => count + 1) };
}
