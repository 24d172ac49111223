import type {
  PermissionGateway,
  PermissionStatus,
} from '@/shared/services/permissionGateway';

export interface TestPermission extends PermissionGateway {
  status: PermissionStatus;
  /** What the user answers to the system prompt. */
  promptAnswer: PermissionStatus;
  promptCount: number;
}

export function createTestPermission(): TestPermission {
  const permission: TestPermission = {
    status: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    getStatus: async () => permission.status,
    async requestPermission() {
      if (permission.status === 'undetermined') {
        permission.promptCount += 1;
        permission.status = permission.promptAnswer;
      }
      return permission.status;
    },
  };
  return permission;
}
