import { ELEVATION, FONTS, PALETTE, RADII, SPACE } from '@/constants';
import type {
  LocalNotification,
  NotificationKind,
  Notifications,
  TapTarget,
} from '@/services/device/notifications';
import { getNotificationKind } from '@/services/device/notifications';

const PENDING_KEY = 'notifications/pending';
/** `granted`, or `denied` to see the app without permission. Unset before the prompt, which is always accepted. */
const PERMISSION_KEY = 'notifications/permission';
/** The JSON of a target, which the next launch treats as the tap that started the app. */
const LAUNCH_TARGET_KEY = 'notifications/launchTarget';
const CHECK_INTERVAL_MS = 1_000;
const BANNER_DURATION_MS = 6_000;

const BANNER_STYLE = {
  position: 'fixed',
  inset: `${SPACE.sm}px ${SPACE.sm}px auto`,
  zIndex: '10000',
  padding: `${SPACE.lg}px`,
  border: 'none',
  borderRadius: `${RADII.card}px`,
  background: PALETTE.text,
  color: PALETTE.card,
  font: `14px/20px ${FONTS.medium}`,
  textAlign: 'left',
  whiteSpace: 'pre-line',
  ...ELEVATION.soft,
};

function readPending(): LocalNotification[] {
  return JSON.parse(localStorage.getItem(PENDING_KEY) ?? '[]') as LocalNotification[];
}

function replacePending(id: string, replacements: LocalNotification[]): void {
  const others = readPending().filter((notification) => notification.id !== id);
  localStorage.setItem(PENDING_KEY, JSON.stringify([...others, ...replacements]));
}

/** Keeps pending notifications in localStorage, and shows each as a tappable banner when its time comes. */
export function createBrowserNotifications(): Notifications {
  const listenersByKind = new Map<NotificationKind, (target: TapTarget) => void>();
  let banner: { element: HTMLElement; target: TapTarget } | undefined;

  function showBanner({ title, body, target }: LocalNotification): void {
    const element = document.createElement('button');
    element.textContent = `${title}\n${body}`;
    element.dataset.testid = 'notification';
    Object.assign(element.style, BANNER_STYLE);
    element.addEventListener('click', () => {
      element.remove();
      listenersByKind.get(getNotificationKind(target))?.(target);
    });
    banner?.element.remove();
    banner = { element, target };
    document.body.prepend(element);
    setTimeout(() => element.remove(), BANNER_DURATION_MS);
  }

  setInterval(() => {
    for (const notification of readPending().filter(({ deliverAt }) => new Date(deliverAt) <= new Date())) {
      replacePending(notification.id, []);
      showBanner(notification);
    }
  }, CHECK_INTERVAL_MS);

  return {
    async getPermission() {
      const permission = localStorage.getItem(PERMISSION_KEY);
      return { isGranted: permission === 'granted', canAskAgain: permission === null };
    },
    requestPermission: async () => localStorage.setItem(PERMISSION_KEY, 'granted'),
    openSettings: async () => localStorage.setItem(PERMISSION_KEY, 'granted'),
    listPendingIds: async () => readPending().map(({ id }) => id),
    schedule: async (notification) => replacePending(notification.id, [notification]),
    present: async (notification) => showBanner(notification),
    cancel: async (id) => replacePending(id, []),
    async dismissDelivered(shouldDismiss) {
      if (banner && shouldDismiss(banner.target)) banner.element.remove();
    },
    onTap(kind, listener) {
      listenersByKind.set(kind, listener);
      const launchTarget = JSON.parse(localStorage.getItem(LAUNCH_TARGET_KEY) ?? 'null') as TapTarget | null;
      if (launchTarget && getNotificationKind(launchTarget) === kind) {
        localStorage.removeItem(LAUNCH_TARGET_KEY);
        listener(launchTarget);
      }
      return () => listenersByKind.delete(kind);
    },
  };
}
