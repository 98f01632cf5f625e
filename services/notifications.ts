import * as Notifications from 'expo-notifications';

import type { PermissionStatus } from './permission';

export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export function createDeviceNotifications(): NotificationService {
  return {
    getPermission: async () => (await Notifications.getPermissionsAsync()).status,
    requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,
  };
}
