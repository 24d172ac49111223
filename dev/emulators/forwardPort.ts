import {once} from 'node:events';
import {connect, createServer, type Server} from 'node:net';
import {pipeline} from 'node:stream';
import {LOOPBACK_HOST} from '../environments';

/** Makes the loopback server on `targetPort` reachable at `address`. */
export async function forwardPort(
  address: {host: string; port: number},
  targetPort: number,
): Promise<Server> {
  const server = createServer(client => {
    const target = connect(targetPort, LOOPBACK_HOST);
    // After an error, `pipeline` has closed both sockets, which the client sees.
    pipeline(client, target, client, () => undefined);
  });
  await once(server.listen(address), 'listening');
  return server;
}
