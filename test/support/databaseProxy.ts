import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';

/** Stands between a server and PostgreSQL, so that a test can take the database away. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const sockets = new Set<Socket>();
  let up = true;

  const server = createServer((client) => {
    if (!up) return client.destroy();
    const database = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    for (const [from, to] of [
      [client, database],
      [database, client],
    ] as const) {
      sockets.add(from);
      from.setNoDelay().pipe(to);
      from.on('error', () => to.destroy());
      from.on('close', () => sockets.delete(from));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  url.searchParams.delete('host');
  const dropConnections = () => sockets.forEach((socket) => socket.destroy());

  return {
    url: url.href,
    dropConnections,
    /** The open connections carry nothing more, and neither end hears that they have closed. */
    stall: () => sockets.forEach((socket) => socket.unpipe()),
    goDown() {
      up = false;
      dropConnections();
    },
    comeBack() {
      up = true;
    },
    close() {
      dropConnections();
      server.close();
    },
  };
}
