import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { ChangeResult, PullResponse, PushResponse, Records } from '../api/types';
import type { Change, ErrorCode } from '../domain/entities';
import type { NetworkMonitor } from '../services/types';
import { NOW } from './builders';

interface MockResponse {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

type RouteHandler = (
  body: unknown,
  config: InternalAxiosRequestConfig,
) => MockResponse | Promise<MockResponse>;

const NO_RECORDS: Records = {
  members: [],
  children: [],
  tasks: [],
  rewards: [],
  houseRules: [],
  transactions: [],
};

export function buildProblem(status: number, code: ErrorCode): MockResponse {
  return { status, data: { type: 'about:blank', title: code, status, code, detail: code } };
}

export function buildPage(records: Partial<Records>, fields: Partial<PullResponse> = {}): MockResponse {
  const page = { records: { ...NO_RECORDS, ...records }, cursor: NOW, hasMore: false, remainingCount: null };
  return { status: 200, data: { ...page, ...fields } satisfies PullResponse };
}

function buildPushResponse(
  body: unknown,
  result: Omit<ChangeResult, 'changeId'>,
  records: Partial<Records> = {},
): MockResponse {
  const results = (body as { changes: Change[] }).changes.map(({ changeId }) => ({ changeId, ...result }));
  return { status: 200, data: { results, records: { ...NO_RECORDS, ...records } } satisfies PushResponse };
}

const acceptChanges: RouteHandler = (body) => buildPushResponse(body, { status: 200 });

/** A long poll stays open until the app aborts it or the test has something for it. */
function createPullRoute() {
  const queuedResponses: MockResponse[] = [];
  let endLongPoll: (() => void) | undefined;

  const handlePull: RouteHandler = async (_body, { params, signal }) => {
    const isLongPoll = (params as { timeoutSeconds: number }).timeoutSeconds > 0;
    if (isLongPoll && queuedResponses.length === 0) {
      await new Promise<void>((resolve) => {
        endLongPoll = resolve;
        signal?.addEventListener?.('abort', resolve);
      });
    }
    return (signal?.aborted ? undefined : queuedResponses.shift()) ?? buildPage({});
  };

  function sendPullResponse(response: MockResponse): void {
    queuedResponses.push(response);
    endLongPoll?.();
  }

  return { handlePull, sendPullResponse };
}

/**
 * Answers the app's requests without a socket. Sync succeeds and brings nothing new. Any other route without
 * a handler, and every route while `network` is disconnected, fails like an unreachable server.
 */
export function installMockApi(network: NetworkMonitor) {
  const { handlePull, sendPullResponse } = createPullRoute();
  const handlers = new Map([
    ['POST /sync/push', acceptChanges],
    ['GET /sync/pull', handlePull],
  ]);
  let isOnline = true;
  network.subscribe((isConnected) => (isOnline = isConnected));

  axios.defaults.adapter = async (config) => {
    const handler = handlers.get(`${String(config.method).toUpperCase()} ${String(config.url)}`);
    if (!handler || !isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : undefined;
    const response: AxiosResponse = {
      data: '',
      headers: {},
      statusText: '',
      config,
      ...(await handler(body, config)),
    };
    if (response.status >= 400)
      throw new AxiosError(`status ${response.status}`, undefined, config, null, response);
    return response;
  };

  return {
    /** `route` is a method and a path, such as `POST /auth/signin`. */
    handleRoute: (route: string, handler: RouteHandler) => void handlers.set(route, handler),
    resetPullRoute: () => void handlers.set('GET /sync/pull', handlePull),
    /** Fails each change of the next push with `code`, and returns `records` as the server's versions. */
    refuseNextPush: (code: ErrorCode, records: Partial<Records> = {}) => {
      handlers.set('POST /sync/push', (body) => {
        handlers.set('POST /sync/push', acceptChanges);
        return buildPushResponse(body, { status: 409, code }, records);
      });
    },
    /** Answers the open or next pull, for example with a 401. */
    sendPullResponse,
    /** Delivers `records` as if another device had changed them. */
    sendRecords: (records: Partial<Records>) => sendPullResponse(buildPage(records)),
  };
}
