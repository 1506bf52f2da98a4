import type { PermissionStatus as SystemPermissionStatus } from 'react-native-permissions';

import type { PermissionStatus } from '../permission';

const PERMISSION_STATUSES: Record<SystemPermissionStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export function toPermissionStatus(systemStatus: SystemPermissionStatus): PermissionStatus {
  return PERMISSION_STATUSES[systemStatus];
}
