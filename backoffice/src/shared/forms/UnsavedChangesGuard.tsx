import type {ReactNode} from 'react';
import {useBeforeUnload, useBlocker} from 'react-router-dom';
import {ConfirmDialog} from '../components/ConfirmDialog';
import {useMessages} from '../i18n/useMessages';

function requestUnloadConfirmation(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

/** While mounted, asks before the tab closes and before a navigation to any page but `recordPath`. */
export function UnsavedChangesGuard({
  recordPath,
}: {
  recordPath: string;
}): ReactNode {
  const translate = useMessages();
  const blocker = useBlocker(
    ({nextLocation}) => nextLocation.pathname !== recordPath,
  );
  useBeforeUnload(requestUnloadConfirmation);

  return (
    blocker.state === 'blocked' && (
      <ConfirmDialog
        isDestructive
        title={translate('content.leave.title')}
        description={translate('content.leave.description')}
        confirmLabel={translate('content.leave.discard')}
        cancelLabel={translate('content.leave.stay')}
        onConfirm={blocker.proceed}
        onCancel={blocker.reset}
      />
    )
  );
}
