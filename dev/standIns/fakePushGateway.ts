import type {PushGateway, PushMessage} from '@/shared/services/pushGateway';
import {createEmitter} from './emitter';

export interface FakePushGateway extends PushGateway {
  /** Delivers a push to the app in the foreground. */
  emitPush: (push: PushMessage) => void;
  /** Taps a push. Before the app listens, this is the tap that starts it. */
  emitTap: (deepLink: string) => void;
  emitTokenRefresh: (token: string) => void;
}

export function createFakePushGateway(initialToken: string): FakePushGateway {
  const pushes = createEmitter<PushMessage>();
  const taps = createEmitter<string>({isBuffered: true});
  const tokenRefreshes = createEmitter<string>();
  let token = initialToken;

  return {
    platform: 'ios',
    setChannelNames: () => Promise.resolve(),
    register: () => Promise.resolve(token),
    onTokenRefresh: tokenRefreshes.subscribe,
    onReceive: pushes.subscribe,
    onTap: taps.subscribe,
    emitPush: pushes.emit,
    emitTap: taps.emit,
    emitTokenRefresh(newToken) {
      token = newToken;
      tokenRefreshes.emit(newToken);
    },
  };
}
