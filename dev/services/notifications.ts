import type { NotificationService } from '@/services/notifications';

export function createBrowserNotifications() {
  return {
    getPermission: async () => 'granted' as const,
    requestPermission: async () => 'granted' as const,
  } satisfies NotificationService;
}
