import type { BrowserContext } from '@playwright/test';

/** Chromium logs each failed request, which the app handles and tests cause on purpose. */
const FAILED_REQUEST_PATTERN = /^(Failed to load resource|WebSocket connection)/;

export interface ActivityLog {
  /** Uncaught exceptions, unhandled rejections and `console.error` messages. */
  errors: string[];
  /** The host and port of every request. */
  hosts: Set<string>;
}

export function recordActivity(context: BrowserContext, log: ActivityLog): void {
  function recordHost(url: string) {
    const { host } = new URL(url);
    // `blob:` and `data:` URLs have no host.
    if (host) {
      log.hosts.add(host);
    }
  }

  context.on('request', (request) => recordHost(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => recordHost(socket.url())));
  context.on('weberror', (webError) => log.errors.push(webError.error().stack ?? webError.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error' && !FAILED_REQUEST_PATTERN.test(message.text())) {
      log.errors.push(message.text());
    }
  });
}
