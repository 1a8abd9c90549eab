type RunExclusive = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs operations one at a time, in the order of the calls. */
export function createMutex(): RunExclusive {
  let previousOperation: Promise<unknown> = Promise.resolve();

  return (operation) => {
    const result = previousOperation.then(operation);
    previousOperation = Promise.allSettled([result]);
    return result;
  };
}
