export type PermissionName = 'location' | 'notifications';

export function getPermissionStorageKey(name: PermissionName): string {
  return `preview:permission:${name}`;
}
