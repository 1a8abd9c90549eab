import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { formatLoopbackUrl } from '../backend/serverProcess';
import type { ApiRequest, ApiResponse, RequestHandler } from './messages';

export type Fault =
  /** The request is handled, and its response is withheld until the promise from `until` resolves. */
  | { type: 'delay'; until: () => Promise<unknown> }
  /** The connection closes before the request is handled. */
  | { type: 'dropRequest' }
  /** The connection closes after the request is handled. */
  | { type: 'dropResponse' }
  /** `response` is sent, and the request is not handled. */
  | { type: 'refuse'; response: ApiResponse };

/** By default a fault applies to every request until `clearFaults`. */
export interface FaultScope {
  route?: string;
  isMatch?: (request: ApiRequest) => boolean;
  requestCount?: number;
}

interface Exchange {
  request: ApiRequest;
  /** The handler's response, whether or not it was delivered. */
  response?: ApiResponse;
  isOpen: boolean;
}

async function readRequest(message: IncomingMessage): Promise<ApiRequest> {
  const method = String(message.method);
  const url = new URL(String(message.url), 'http://localhost');
  const bodyText = await text(message);
  return {
    method,
    url,
    route: `${method} ${url.pathname}`,
    token: message.headers.authorization?.replace('Bearer ', ''),
    body: bodyText === '' ? undefined : JSON.parse(bodyText),
  };
}

function writeResponse(stream: ServerResponse, { status, body, headers }: ApiResponse): void {
  const isHtml = typeof body === 'string';
  stream.writeHead(status, { 'Content-Type': isHtml ? 'text/html' : 'application/json', ...headers });
  stream.end(isHtml ? body : JSON.stringify(body));
}

function createFaultSwitch() {
  let rules: (FaultScope & { fault: Fault; requestCount: number })[] = [];

  return {
    injectFault: (fault: Fault, { requestCount = Infinity, ...scope }: FaultScope = {}) => {
      rules.push({ ...scope, fault, requestCount });
    },
    clearFaults: () => {
      rules = [];
    },
    takeFault: (request: ApiRequest): Fault | undefined => {
      const rule = rules.find(
        ({ route = request.route, isMatch = () => true, requestCount }) =>
          requestCount > 0 && route === request.route && isMatch(request),
      );
      if (rule) rule.requestCount -= 1;
      return rule?.fault;
    },
  };
}

/** Serves `handleRequest` on a free loopback port, with a switch to delay, drop or refuse calls. */
export async function startFaultServer(handleRequest: RequestHandler) {
  const { injectFault, clearFaults, takeFault } = createFaultSwitch();
  const exchanges: Exchange[] = [];

  /** Returns the response to deliver, or null to close the connection. */
  async function resolveExchange(exchange: Exchange, signal: AbortSignal): Promise<ApiResponse | null> {
    const fault = takeFault(exchange.request);
    if (fault?.type === 'dropRequest') return null;
    if (fault?.type === 'refuse') return fault.response;

    exchange.response = await handleRequest(exchange.request, signal);
    if (fault?.type === 'delay') await fault.until();
    return fault?.type === 'dropResponse' ? null : exchange.response;
  }

  async function serveRequest(message: IncomingMessage, stream: ServerResponse): Promise<void> {
    const controller = new AbortController();
    stream.on('close', () => controller.abort());
    const exchange: Exchange = { request: await readRequest(message), isOpen: true };
    exchanges.push(exchange);

    const response = await resolveExchange(exchange, controller.signal);
    exchange.isOpen = false;
    if (response) writeResponse(stream, response);
    else stream.destroy();
  }

  const server = createServer((message, stream) => {
    serveRequest(message, stream).catch((error: unknown) => {
      // A client can cancel a request while its body is being read.
      if (!stream.destroyed) throw error;
    });
  });
  // Closing an idle connection can race with its reuse, which would be a fault that no test injected.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    apiUrl: formatLoopbackUrl((server.address() as AddressInfo).port),
    /** Every request so far, oldest first. */
    exchanges,
    listRequests: (route: string) =>
      exchanges.map(({ request }) => request).filter((request) => request.route === route),
    injectFault,
    clearFaults,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export type FaultServer = Awaited<ReturnType<typeof startFaultServer>>;
