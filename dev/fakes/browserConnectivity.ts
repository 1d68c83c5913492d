import type { Connectivity } from '@/services/device/connectivity';

const EVENT_NAMES = ['online', 'offline'];

/** Reports every event, because a test dispatches them without changing `navigator.onLine`. */
export const browserConnectivity: Connectivity = {
  subscribe(onChange) {
    for (const eventName of EVENT_NAMES) window.addEventListener(eventName, onChange);
    return () => EVENT_NAMES.forEach((eventName) => window.removeEventListener(eventName, onChange));
  },
};
