import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import { BUILD_DIRECTORY } from './paths';
import { spawnExpo, waitForSuccess } from './processes';

const PREVIEW_DIRECTORY = path.join(BUILD_DIRECTORY, 'preview');

interface PreviewServer {
  url: string;
  close: () => void;
}

/** Exports a production build of the browser preview and serves it on a free port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  await waitForSuccess(spawnExpo('dev', ['export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY]));

  const server = createServer(sirv(PREVIEW_DIRECTORY)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close() };
}
