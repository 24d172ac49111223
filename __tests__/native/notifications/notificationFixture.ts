import type {Notification, NotificationResponse} from 'expo-notifications';

export function buildNotification(
  data: Record<string, unknown> | undefined,
  identifier = 'notification-1',
): Notification {
  const content = {
    title: 'Fresh in Graz',
    subtitle: null,
    body: 'You see it first.',
    data,
    categoryIdentifier: null,
    sound: null,
  };
  return {date: 0, request: {identifier, content, trigger: null}};
}

export function buildResponse(
  data: Record<string, unknown>,
  identifier?: string,
): NotificationResponse {
  return {
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification: buildNotification(data, identifier),
  };
}
