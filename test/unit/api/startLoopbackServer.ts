import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const startLoopbackServer = async (handleRequest: RequestListener) => {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    origin: `http://127.0.0.1:${port}`,
    stopServer: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
};

export type LoopbackServer = Awaited<ReturnType<typeof startLoopbackServer>>;
