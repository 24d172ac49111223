import type {PushPlatform, PushTarget} from '@zuckerl/contracts';
import type {Unsubscribe} from './subscription';

export interface PushMessage {
  title: string;
  message: string;
  deepLink: string;
}

export interface PushGateway {
  platform: PushPlatform;
  /** Creates or renames Android's notification channels. */
  setChannelNames: (
    names: Record<PushTarget['collectionName'], string>,
  ) => Promise<void>;
  /** Resolves to the native device token. */
  register: () => Promise<string>;
  /** May also report an unchanged token after `register`, so `listener` must not call that. */
  onTokenRefresh: (listener: (token: string) => void) => Unsubscribe;
  /** Reports a push that arrives while the app is in the foreground. */
  onReceive: (listener: (push: PushMessage) => void) => Unsubscribe;
  /** Reports each tap once, including the tap that started the app. */
  onTap: (listener: (deepLink: string) => void) => Unsubscribe;
}
