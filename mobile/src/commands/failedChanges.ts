import { enqueueChanges, removeFailedChange } from '../database/changeQueue';
import { createChangeHeader, defineCommand } from './context';

export const dismissFailedChange = defineCommand(async (scope, changeId: string) => {
  await removeFailedChange(scope.executor, changeId);
});

/** Queues the change under a new `changeId`: for the old one, the server would repeat its stored result. */
export const retryFailedChange = defineCommand(async (scope, changeId: string) => {
  const change = await removeFailedChange(scope.executor, changeId);
  if (change) await enqueueChanges(scope.executor, [{ ...change, ...createChangeHeader(scope) }]);
});
