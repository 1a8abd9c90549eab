import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

/** Binds `port`, releases it and returns its number. Port 0 lets the operating system choose. */
async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

/** Reads a port from the environment variable `variableName` and checks that it is free. */
export async function readFreePort(
  variableName: 'API_PORT' | 'METRO_PORT',
  defaultPort: number,
): Promise<number> {
  const value = process.env[variableName] ?? String(defaultPort);
  try {
    return await probePort(Number(value));
  } catch (cause) {
    throw new Error(`Port ${value} is not available. Set ${variableName} to a free port.`, { cause });
  }
}
