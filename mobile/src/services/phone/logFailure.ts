/** Logs a rejection of `operation`, for effects that the app can continue without. */
export function logFailure(operationName: string, operation: Promise<unknown>): void {
  operation.catch((error: unknown) => console.warn(`${operationName} failed.`, error));
}
