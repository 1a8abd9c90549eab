import { useMutation, useQueryClient } from '@tanstack/react-query';
import { getParent } from '../auth/context';
import type { Command } from '../commands/context';
import { useRuntime } from '../runtime/RuntimeContext';
import { useServices } from '../services/ServicesContext';

interface CommandOptions {
  /** A failure shows in a snackbar, unless the caller shows it: a sheet would cover the snackbar. */
  isErrorInline?: boolean;
  /** Delays success until the screen has read the change. The caller must stay mounted after that change. */
  shouldAwaitReads?: boolean;
}

export function createCommandHook<Input, Result>(command: Command<Input, Result>) {
  return function useCommand({ isErrorInline = false, shouldAwaitReads = false }: CommandOptions = {}) {
    const queryClient = useQueryClient();
    const runtime = useRuntime();
    const { clock, crypto } = useServices();

    function runCommand(input: Input): Promise<Result> {
      const { deviceId } = runtime.deviceSettings.getState();
      const parentUid = getParent(runtime).uid;
      return command(
        { database: runtime.database, clock, generateId: crypto.generateId, deviceId, parentUid },
        input,
      );
    }

    function waitForReads(): Promise<void> {
      // With `cancelRefetch` false, this joins the reads that the write started and starts no others.
      return queryClient.refetchQueries({ fetchStatus: 'fetching' }, { cancelRefetch: false });
    }

    return useMutation({
      mutationFn: runCommand,
      onSuccess: shouldAwaitReads ? waitForReads : undefined,
      meta: { shouldReportError: !isErrorInline },
    });
  };
}
