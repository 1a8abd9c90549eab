import { useEffect, useState } from 'react';
import type { Services } from '../services/types';
import { createRuntime, type Runtime } from './createRuntime';

/** A retry only clears `hasFailed`, so a double tap cannot open the database twice. */
export function useRuntimeLoader(services: Services) {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    createRuntime(services).then(setRuntime, (error: unknown) => {
      console.error('createRuntime failed', error);
      setHasFailed(true);
    });
  }, [services, hasFailed]);

  return { runtime, hasFailed, retryLoading: () => setHasFailed(false) };
}
