import type { Page } from '@playwright/test';

const FAULT_KEY = 'queryFault';

interface QueryFault {
  /** `loading` leaves a query unanswered, and `error` makes it fail. */
  state: 'loading' | 'error';
  /** The fault applies to a query that contains any of these. */
  sqlFragments: string[];
}

interface WorkerMessage {
  type: string;
  data: { nativeStatementId?: number; source?: string };
}

/** Runs in the page. expo-sqlite sends its worker a statement's SQL once, and then runs it by id. */
function wrapPostMessage(faultKey: string): void {
  const sourcesById = new Map<number | undefined, string | undefined>();

  // eslint-disable-next-line @typescript-eslint/unbound-method -- the proxy passes the worker as `this`
  Worker.prototype.postMessage = new Proxy(Worker.prototype.postMessage, {
    apply(postMessage, worker, [message]: [WorkerMessage]) {
      const { type, data } = message;
      if (type === 'prepare') sourcesById.set(data.nativeStatementId, data.source);

      const source = sourcesById.get(data.nativeStatementId) ?? '';
      const fault = JSON.parse(sessionStorage.getItem(faultKey) ?? 'null') as QueryFault | null;
      const isQuery = type === 'run' && source.startsWith('select');
      if (isQuery && fault?.sqlFragments.some((fragment) => source.includes(fragment))) {
        if (fault.state === 'loading') return;
        delete data.nativeStatementId;
      }
      Reflect.apply(postMessage, worker, [message]);
    },
  });
}

/** Reloads `page`, and returns a function that applies a fault to its later queries, across reloads too. */
export async function interceptQueries(page: Page) {
  await page.addInitScript(wrapPostMessage, FAULT_KEY);
  await page.reload();

  return function injectFault(fault: QueryFault): Promise<void> {
    const item = { key: FAULT_KEY, value: JSON.stringify(fault) };
    return page.evaluate(({ key, value }) => sessionStorage.setItem(key, value), item);
  };
}
