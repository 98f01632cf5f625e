import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { NotificationRequest } from '@/lib/timer/notification';
import type { NotificationService } from '@/services/notifications';
import type { PermissionStatus } from '@/services/permission';

import { dispatchDeviceEvent } from './deviceEvents';
import { createBrowserSound } from './sound';

const POLL_INTERVAL_MS = 1000;

interface NotificationSystem {
  permission: PermissionStatus;
  /** Soonest first. */
  scheduled: NotificationRequest[];
  /** Newest first. */
  delivered: NotificationRequest[];
}

const omitTimer = (requests: NotificationRequest[], timerId: string) =>
  requests.filter((request) => request.timerId !== timerId);

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Simulates iOS's notification centre. Its state outlives a reload, and its prompt always grants the permission. */
export function createBrowserNotifications() {
  const store = createStore(
    persist((): NotificationSystem => ({ permission: 'undetermined', scheduled: [], delivered: [] }), {
      name: 'dev.notifications',
    }),
  );
  const sound = createBrowserSound();
  const deliveryListeners = new Set<() => void>();
  const tapListeners = new Set<(timerId: string) => void>();
  let timeoutId: number | undefined;

  function deliverNotification(request: NotificationRequest): void {
    const { permission, scheduled, delivered } = store.getState();
    store.setState({ scheduled: omitTimer(scheduled, request.timerId) });
    if (permission !== 'granted') return;
    store.setState({ delivered: [request, ...omitTimer(delivered, request.timerId)] });
    dispatchDeviceEvent('notification', request);
    if (document.hidden) sound.playAlarm().catch(console.warn);
    else deliveryListeners.forEach((listener) => listener());
  }

  function pollSchedule(): void {
    window.clearTimeout(timeoutId);
    store
      .getState()
      .scheduled.filter(({ fireTime }) => fireTime <= Date.now())
      .forEach(deliverNotification);
    const [nextRequest] = store.getState().scheduled;
    if (nextRequest)
      timeoutId = window.setTimeout(
        pollSchedule,
        Math.min(nextRequest.fireTime - Date.now(), POLL_INTERVAL_MS),
      );
  }

  pollSchedule();

  const service: NotificationService = {
    maxScheduledCount: 64,
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      store.setState({ permission: 'granted' });
      return 'granted';
    },
    listScheduled: async () => store.getState().scheduled,
    listDelivered: async () => store.getState().delivered,
    async scheduleNotification(request) {
      const scheduled = [...omitTimer(store.getState().scheduled, request.timerId), request];
      store.setState({ scheduled: scheduled.sort((first, second) => first.fireTime - second.fireTime) });
      pollSchedule();
    },
    async cancelScheduled(timerId) {
      store.setState(({ scheduled }) => ({ scheduled: omitTimer(scheduled, timerId) }));
    },
    async dismissDelivered(timerId) {
      store.setState(({ delivered }) => ({ delivered: omitTimer(delivered, timerId) }));
    },
    subscribeToDeliveries: (listener) => addListener(deliveryListeners, listener),
    subscribeToTaps: (listener) => addListener(tapListeners, listener),
  };

  return {
    ...service,
    store,
    tapNotification(timerId: string) {
      void service.dismissDelivered(timerId);
      tapListeners.forEach((listener) => listener(timerId));
    },
  };
}
