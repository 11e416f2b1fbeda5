import type {
  LocalNotification,
  NotificationData,
  PermissionState,
  Notifier,
} from '../../src/dependencies';

export class FakeNotifier implements Notifier {
  permission: PermissionState = 'granted';
  /** The notifications in the system's list, oldest first. */
  notifications: LocalNotification[] = [];
  /** The tap that launches the app. */
  launchTap: NotificationData | undefined;

  private readonly tapListeners = new Set<(data: NotificationData) => void>();

  async getPermission(): Promise<PermissionState> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionState> {
    this.permission = 'granted';
    return this.permission;
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    await this.dismissNotification(notification.id);
    this.notifications.push(notification);
  }

  async dismissNotification(id: string): Promise<void> {
    this.notifications = this.notifications.filter((notification) => notification.id !== id);
  }

  async dismissAllNotifications(): Promise<void> {
    this.notifications = [];
  }

  subscribeToTaps(listener: (data: NotificationData) => void): () => void {
    this.tapListeners.add(listener);
    if (this.launchTap) {
      listener(this.launchTap);
    }
    return () => this.tapListeners.delete(listener);
  }

  reportTap(data: NotificationData): void {
    this.tapListeners.forEach((listener) => listener(data));
  }
}
