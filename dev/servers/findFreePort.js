import {once} from 'node:events';
import net from 'node:net';

/** Returns a loopback TCP port on which nothing listens. */
export async function findFreePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
}
