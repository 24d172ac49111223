import type {PushPlatform} from '@zuckerl/contracts';
import type {Unsubscribe} from './subscription';

export interface PushMessage {
  title: string;
  message: string;
  deepLink: string;
}

export interface PushGateway {
  platform: PushPlatform;
  /** Resolves to the native device token. */
  register: () => Promise<string>;
  onTokenRefresh: (listener: (token: string) => void) => Unsubscribe;
  /** Reports a push that arrives while the app is in the foreground. */
  onReceive: (listener: (push: PushMessage) => void) => Unsubscribe;
  /** Reports each tap once, including the tap that started the app. */
  onTap: (listener: (deepLink: string) => void) => Unsubscribe;
}
