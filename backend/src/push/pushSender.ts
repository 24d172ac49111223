import {
  buildDeepLink,
  type PushCampaign,
  type PushPlatform,
  type PushTarget,
} from '@zuckerl/contracts';
import * as logger from 'firebase-functions/logger';
import {array, object, string} from 'yup';
import type {Configuration} from '../core/configuration';
import {createRefusal} from '../core/refusal';

/** In sync mode the relay responds once APNs and FCM have answered for every token. */
const RELAY_TIMEOUT_MS = 45_000;

/**
 * APNs' reasons and FCM's messages for an uninstalled app. `BadDeviceToken` is not among them:
 * APNs returns it for every token when the relay uses the wrong APNs environment.
 */
const UNREGISTERED_PATTERN =
  /unregistered|not-?registered|ExpiredToken|requested entity was not found/i;

const relayResponseSchema = object({
  logs: array(
    object({
      type: string(),
      token: string().default(''),
      error: string().default(''),
    }),
  ).nullable(),
});

export type PushMessage = PushTarget & Pick<PushCampaign, 'title' | 'message'>;

export interface PushRecipient {
  pushToken: string;
  pushPlatform: PushPlatform;
}

interface PushFailure {
  pushToken: string;
  errorMessage: string;
  isUnregistered: boolean;
}

export interface PushSender {
  /** Throws `not-configured` without the relay's address or the secret `PUSH_RELAY_SECRET`. */
  requireConfiguration: () => void;
  /** Resolves to the rejected tokens. Throws `delivery-failed` when the relay itself fails. */
  sendMessage: (
    message: PushMessage,
    recipients: PushRecipient[],
  ) => Promise<PushFailure[]>;
}

/** Builds Gorush notifications. expo-notifications hands `data.body` to the app as the data. */
function buildNotifications(
  {title, message, collectionName, recordId}: PushMessage,
  recipients: PushRecipient[],
  iosBundleId: string,
): object[] {
  const body = {deepLink: buildDeepLink({collectionName, recordId})};
  const getTokens = (platform: PushPlatform): string[] =>
    recipients
      .filter(({pushPlatform}) => pushPlatform === platform)
      .map(({pushToken}) => pushToken);
  const iosNotification = {
    tokens: getTokens('ios'),
    platform: 1,
    topic: iosBundleId,
    sound: 'default',
    data: {body},
  };
  const androidNotification = {
    tokens: getTokens('android'),
    platform: 2,
    // The app names its notification channels after the collections.
    android: {notification: {channel_id: collectionName}},
    data: {body: JSON.stringify(body)},
  };
  return [iosNotification, androidNotification]
    .filter(({tokens}) => tokens.length > 0)
    .map(notification => ({...notification, title, message}));
}

async function parseFailures(response: Response): Promise<PushFailure[]> {
  const responseText = await response.text();
  if (!response.ok) {
    throw new Error(`HTTP status ${response.status}`);
  }
  const {logs} = relayResponseSchema.validateSync(JSON.parse(responseText));
  // A relay that retries logs a token once for each attempt.
  const errorsByToken = new Map(
    logs
      ?.filter(({type}) => type === 'failed-push')
      .map(({token, error}) => [token, error]),
  );
  return Array.from(errorsByToken, ([pushToken, errorMessage]) => ({
    pushToken,
    errorMessage,
    isUnregistered: UNREGISTERED_PATTERN.test(errorMessage),
  }));
}

export function createPushSender(configuration: Configuration): PushSender {
  function requireConfiguration(): Record<
    'relayUrl' | 'secret' | 'iosBundleId',
    string
  > {
    return {
      relayUrl: configuration.requireBaseUrl('PUSH_RELAY_URL'),
      secret: configuration.requireSecret('PUSH_RELAY_SECRET'),
      iosBundleId: configuration.requireSetting('IOS_BUNDLE_ID'),
    };
  }

  return {
    requireConfiguration,
    async sendMessage(message, recipients) {
      const {relayUrl, secret, iosBundleId} = requireConfiguration();
      const notifications = buildNotifications(
        message,
        recipients,
        iosBundleId,
      );
      if (notifications.length === 0) {
        return [];
      }
      try {
        const response = await fetch(`${relayUrl}/api/push`, {
          method: 'POST',
          headers: {
            Authorization: `Bearer ${secret}`,
            'Content-Type': 'application/json',
          },
          body: JSON.stringify({notifications}),
          signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
        });
        return await parseFailures(response);
      } catch (error) {
        logger.warn('push relay request failed', error);
        throw createRefusal(
          'delivery-failed',
          `the request to PUSH_RELAY_URL failed: ${(error as Error).message}`,
        );
      }
    },
  };
}
