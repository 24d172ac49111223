import type {PermissionStatus} from '@/shared/services/permissionGateway';

/** Android reports a first refusal as denied although it would show its prompt again. */
export function convertToPermissionStatus({
  granted,
  canAskAgain,
}: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionStatus {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}
