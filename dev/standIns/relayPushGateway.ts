import type {PushGateway, PushMessage} from '@/shared/services/pushGateway';
import {createId} from '@/shared/utils/createId';
import type {Ports} from '../environments';
import {createFakePushGateway} from './fakePushGateway';

/** A fake gateway that receives what the backend sends to the stand-in relay. */
export function createRelayPushGateway({
  host,
  ports,
}: {
  host: string;
  ports: Ports;
}): PushGateway {
  const token = `development-${createId()}`;
  const gateway = createFakePushGateway(token);
  const socket = new WebSocket(
    `ws://${host}:${ports.standIns}/push?token=${token}`,
  );
  socket.addEventListener('message', event =>
    gateway.emitPush(JSON.parse(String(event.data)) as PushMessage),
  );
  return gateway;
}
