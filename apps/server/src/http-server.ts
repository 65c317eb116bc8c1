import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { CommandError } from './errors/command-error';

/** Below the 30 seconds after which process supervisors commonly send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 50;
/** Above the 60 seconds for which proxies commonly reuse a connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

interface HttpServer {
  port: number;
  setRequestListener(listener: RequestListener): void;
  /** Refuses new connections, and resolves when the requests in progress have been answered. */
  close(): Promise<void>;
}

/** With `port` 0, the system chooses a free one. */
export async function startHttpServer(host: string, port: number): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }).listen(port, host);
  await once(server, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new CommandError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Set PORT to a free port.`
        : `Cannot listen on ${host}:${port} (${code}). Check HOST and PORT.`,
    );
  });
  return {
    port: (server.address() as AddressInfo).port,
    setRequestListener: (listener) => void server.on('request', listener),
    async close() {
      // close() ends only the connections that are idle now; the others would be kept alive.
      const interval = setInterval(
        () => server.closeIdleConnections(),
        IDLE_CONNECTION_CHECK_INTERVAL_MS,
      );
      const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(interval);
      clearTimeout(timeout);
    },
  };
}
