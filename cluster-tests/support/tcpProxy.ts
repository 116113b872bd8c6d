import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import type { AddressInfo, Socket } from 'node:net';
import { afterAll } from 'vitest';

export interface TcpProxy {
  /** The target's URL with the proxy's address. */
  url: string;
  /** Closes every connection, and each new one at once. */
  startOutage(): void;
  /** Keeps the open connections but permanently stops forwarding on them, as when a host becomes unreachable. */
  stallConnections(): void;
  endOutage(): void;
}

const DEFAULT_POSTGRES_PORT = 5432;

export async function setUpTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const url = new URL(targetUrl);
  const target = {
    host: url.hostname,
    port: Number(url.port || DEFAULT_POSTGRES_PORT),
    noDelay: true,
  };
  const upstreams = new Map<Socket, Socket>();
  let isInOutage = false;

  const server = createServer({ noDelay: true }, downstream => {
    if (isInOutage) {
      downstream.destroy();
      return;
    }
    const upstream = connect(target).on('error', () => downstream.destroy());
    upstreams.set(downstream, upstream);
    downstream.on('error', () => upstream.destroy());
    downstream.on('close', () => {
      upstreams.delete(downstream);
      upstream.destroy();
    });
    downstream.pipe(upstream).pipe(downstream);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function startOutage(): void {
    isInOutage = true;
    upstreams.forEach((_upstream, downstream) => downstream.destroy());
  }
  afterAll(() => {
    startOutage();
    server.close();
  });
  return {
    url: url.href,
    startOutage,
    stallConnections() {
      upstreams.forEach((upstream, downstream) => {
        downstream.unpipe(upstream).resume();
        upstream.unpipe(downstream).destroy();
      });
    },
    endOutage() {
      isInOutage = false;
    },
  };
}
