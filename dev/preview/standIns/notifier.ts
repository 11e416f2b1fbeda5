import type {
  LocalNotification,
  NotificationData,
  PermissionState,
  Notifier,
} from '@zanat/mobile/src/dependencies';

const PERMISSION_KEY = 'preview.notificationPermission';

const tapListeners = new Set<(data: NotificationData) => void>();
const bannersById = new Map<string, HTMLElement>();

/** Draws each notification as a banner that stays until it is tapped or closed. */
export const notifier: Notifier = {
  getPermission: async () =>
    (localStorage.getItem(PERMISSION_KEY) as PermissionState | null) ?? 'requestable',

  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },

  async showNotification(notification) {
    removeBanner(notification.id);
    const banner = createBanner(notification);
    bannersById.set(notification.id, banner);
    document.getElementById('notifications')?.prepend(banner);
  },

  dismissNotification: async (id) => removeBanner(id),
  dismissAllNotifications: async () => [...bannersById.keys()].forEach(removeBanner),

  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};

function removeBanner(id: string): void {
  bannersById.get(id)?.remove();
  bannersById.delete(id);
}

function createBanner({ id, title, body, data }: LocalNotification): HTMLElement {
  const openButton = createElement('button', createElement('strong', title), ' ', body);
  openButton.addEventListener('click', () => {
    removeBanner(id);
    tapListeners.forEach((listener) => listener(data));
  });

  const closeButton = createElement('button', '×');
  closeButton.ariaLabel = 'Swipe away';
  closeButton.addEventListener('click', () => removeBanner(id));

  return createElement('div', openButton, closeButton);
}

function createElement(tagName: string, ...children: (Node | string)[]): HTMLElement {
  const element = document.createElement(tagName);
  element.append(...children);
  return element;
}
