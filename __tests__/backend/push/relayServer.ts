import {once} from 'node:events';
import {createServer, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {json} from 'node:stream/consumers';
import {LOOPBACK_HOST} from '../../../dev/environments';

interface RelayRequest {
  path?: string;
  authorization?: string;
  notifications: {tokens: string[]}[];
}

export interface TestRelay {
  url: string;
  requests: RelayRequest[];
  /** Every token received, in failed requests too. */
  tokens: string[];
  /** The index of the request that is answered with HTTP 502. */
  failingRequestIndex?: number;
  errorsByToken: Record<string, string>;
  /** Awaited before each response. */
  onRequest?: () => Promise<unknown>;
}

const runningServers: Server[] = [];

afterEach(() => {
  for (const server of runningServers.splice(0)) {
    server.close().closeAllConnections();
  }
});

/** Starts a relay that answers like Gorush in sync mode, until the end of the test. */
export async function startRelayServer(): Promise<TestRelay> {
  const relay: TestRelay = {
    url: '',
    requests: [],
    tokens: [],
    errorsByToken: {},
  };
  const server = createServer(async (request, response) => {
    const {notifications} = (await json(request)) as RelayRequest;
    const tokens = notifications.flatMap(notification => notification.tokens);
    const isFailing = relay.requests.length === relay.failingRequestIndex;
    relay.requests.push({
      path: request.url,
      authorization: request.headers.authorization,
      notifications,
    });
    relay.tokens.push(...tokens);
    await relay.onRequest?.();
    const logs = tokens
      .filter(token => token in relay.errorsByToken)
      .map(token => ({
        type: 'failed-push',
        token,
        error: relay.errorsByToken[token],
      }));
    response.statusCode = isFailing ? 502 : 200;
    response.end(
      isFailing
        ? 'Bad Gateway'
        : JSON.stringify({success: 'ok', counts: tokens.length, logs}),
    );
  });
  runningServers.push(server);
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  relay.url = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
  return relay;
}
