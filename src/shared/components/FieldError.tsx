import type {ReactElement} from 'react';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {AppText} from './AppText';

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <AppText variant="caption" color="danger" role="alert">
      {message}
    </AppText>
  );
}
