/** `undetermined` means that the system would still show its prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionGateway {
  getStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}
