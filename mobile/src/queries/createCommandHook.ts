import { useMutation } from '@tanstack/react-query';
import { getParent } from '../auth/context';
import type { Command } from '../commands/context';
import { useRuntime } from '../runtime/RuntimeContext';
import { useServices } from '../services/ServicesContext';

interface CommandOptions {
  /** A failure shows in a snackbar, unless the caller shows it: a sheet would cover the snackbar. */
  isErrorInline?: boolean;
}

export function createCommandHook<Input, Result>(command: Command<Input, Result>) {
  return function useCommand({ isErrorInline = false }: CommandOptions = {}) {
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

    return useMutation({ mutationFn: runCommand, meta: { shouldReportError: !isErrorInline } });
  };
}
