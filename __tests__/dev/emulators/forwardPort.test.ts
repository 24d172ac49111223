import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo, Server} from 'node:net';
import {forwardPort} from '../../../dev/emulators/forwardPort';
import {LOOPBACK_HOST} from '../../../dev/environments';

function getPort(server: Server): number {
  return (server.address() as AddressInfo).port;
}

describe('forwardPort', () => {
  let echoServer: Server;
  let forwarder: Server;

  beforeEach(async () => {
    echoServer = createServer((request, response) => request.pipe(response));
    await once(echoServer.listen(0, LOOPBACK_HOST), 'listening');
    forwarder = await forwardPort(
      {host: LOOPBACK_HOST, port: 0},
      getPort(echoServer),
    );
  });

  afterEach(() => {
    echoServer.close();
    forwarder.close();
  });

  function postText(body: string): Promise<Response> {
    return fetch(`http://${LOOPBACK_HOST}:${getPort(forwarder)}`, {
      method: 'POST',
      body,
    });
  }

  it('passes a request and its response through', async () => {
    const response = await postText('Servus');

    expect(await response.text()).toBe('Servus');
  });

  it('closes the connection when the target is down', async () => {
    await once(echoServer.close(), 'close');

    await expect(postText('Servus')).rejects.toThrow('fetch failed');
  });
});
