import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {WebSocket} from 'ws';
import {LOOPBACK_HOST} from '../../../dev/environments';
import {createStandInServer} from '../../../dev/standInServer/standInServer';

const RELAY_SECRET = 'relay-secret';
const DEEP_LINK = 'zuckerl://offers/pizza';

const server = createStandInServer(RELAY_SECRET);
const openSockets: WebSocket[] = [];

function getServerAddress(): string {
  return `${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}

function buildNotification(overrides: object = {}): object {
  return {
    tokens: ['token-a'],
    platform: 1,
    title: 'Pizza',
    message: 'Two for one',
    data: {body: {deepLink: DEEP_LINK}},
    ...overrides,
  };
}

function postNotifications(
  notifications: object[],
  secret = RELAY_SECRET,
): Promise<Response> {
  return fetch(`http://${getServerAddress()}/api/push`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      Authorization: `Bearer ${secret}`,
    },
    body: JSON.stringify({notifications}),
  });
}

/** Posts `notifications` and returns the first push that a client with `token` receives. */
async function receiveFirstPush(
  token: string,
  notifications: object[],
): Promise<unknown> {
  const socket = new WebSocket(
    `ws://${getServerAddress()}/push?token=${token}`,
  );
  openSockets.push(socket);
  await once(socket, 'open');
  const messagePromise = once(socket, 'message');
  await postNotifications(notifications);
  const [payload] = await messagePromise;
  return JSON.parse(String(payload));
}

beforeAll(() => once(server.listen(0, LOOPBACK_HOST), 'listening'));
afterEach(() => openSockets.splice(0).forEach(socket => socket.terminate()));
afterAll(() => {
  server.closeAllConnections();
  return once(server.close(), 'close');
});

describe('covers', () => {
  it('serves a cover as WebP to any origin', async () => {
    const {headers} = await fetch(
      `http://${getServerAddress()}/covers/pizza.webp`,
      {method: 'HEAD'},
    );

    expect(headers.get('Content-Type')).toBe('image/webp');
    expect(headers.get('Access-Control-Allow-Origin')).toBe('*');
  });
});

describe('push relay', () => {
  it.each([
    ['iOS', 1, {deepLink: DEEP_LINK}],
    ['Android', 2, JSON.stringify({deepLink: DEEP_LINK})],
  ])('forwards an %s notification', async (_platformName, platform, body) => {
    const push = await receiveFirstPush('token-a', [
      buildNotification({platform, data: {body}}),
    ]);

    expect(push).toEqual({
      title: 'Pizza',
      message: 'Two for one',
      deepLink: DEEP_LINK,
    });
  });

  it("does not forward another token's notification", async () => {
    const push = await receiveFirstPush('token-b', [
      buildNotification({tokens: ['token-a'], title: 'For A'}),
      buildNotification({tokens: ['token-b'], title: 'For B'}),
    ]);

    expect(push).toMatchObject({title: 'For B'});
  });

  it('counts tokens without a client as sent', async () => {
    const response = await postNotifications([
      buildNotification({tokens: ['token-a', 'token-b']}),
    ]);

    expect(await response.json()).toEqual({success: 'ok', counts: 2, logs: []});
  });

  it('rejects a wrong bearer secret with 401', async () => {
    const response = await postNotifications([buildNotification()], 'wrong');

    expect(response.status).toBe(401);
  });

  it('rejects a notification without tokens with 400', async () => {
    const response = await postNotifications([buildNotification({tokens: []})]);

    expect(response.status).toBe(400);
  });
});
