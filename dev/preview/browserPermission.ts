import type {
  PermissionGateway,
  PermissionStatus,
} from '@/shared/services/permissionGateway';
import {
  getPermissionStorageKey,
  type PermissionName,
} from './permissionStorageKey';

function askForPermission(name: PermissionName): PermissionStatus {
  const status = window.confirm(`Allow Zuckerl to use ${name}?`)
    ? 'granted'
    : 'denied';
  localStorage.setItem(getPermissionStorageKey(name), status);
  return status;
}

/** Asks once, as a phone does, and remembers the answer. */
export function createBrowserPermission(
  name: PermissionName,
): PermissionGateway {
  async function getStatus(): Promise<PermissionStatus> {
    return (
      (localStorage.getItem(
        getPermissionStorageKey(name),
      ) as PermissionStatus | null) ?? 'undetermined'
    );
  }

  return {
    getStatus,
    async requestPermission() {
      const status = await getStatus();
      return status === 'undetermined' ? askForPermission(name) : status;
    },
  };
}

/** Asks for both permissions again, then reports a return to the foreground. */
export function openPermissionSettings(): void {
  askForPermission('notifications');
  askForPermission('location');
  document.dispatchEvent(new Event('visibilitychange'));
}
