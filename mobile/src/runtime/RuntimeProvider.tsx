import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { createQueryClient, invalidateOnWrite } from '../queries/queryClient';
import { useServices } from '../services/ServicesContext';
import type { Runtime } from './createRuntime';
import { RuntimeContext } from './RuntimeContext';
import { startSyncing } from './startSyncing';

export function RuntimeProvider({ runtime, children }: { runtime: Runtime; children: ReactNode }) {
  const { network } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => invalidateOnWrite(queryClient, runtime.database), [queryClient, runtime]);
  useEffect(() => startSyncing(runtime, network), [runtime, network]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
