import { useCallback, useEffect, useState } from 'react';
import type { Services } from '../services/types';
import { createRuntime, type Runtime } from './createRuntime';

export function useRuntimeLoader(services: Services) {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const loadRuntime = useCallback(() => {
    createRuntime(services).then(setRuntime, (error: unknown) => {
      console.error('createRuntime failed', error);
      setHasFailed(true);
    });
  }, [services]);

  useEffect(loadRuntime, [loadRuntime]);
  return { runtime, hasFailed, loadRuntime };
}
