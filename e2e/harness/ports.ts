import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

/** Returns the "host:port" that the operating system assigned. */
export async function listenOnFreePort(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { address, port } = server.address() as AddressInfo;
  return `${address}:${port}`;
}

export async function findFreeAddress(): Promise<string> {
  const server = createServer();
  const address = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return address;
}
