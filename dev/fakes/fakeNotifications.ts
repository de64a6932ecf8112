import type {
  LocalNotification,
  NotificationPermission,
} from '../../src/types/dependencies.types';

interface FakeNotificationOptions {
  /** The reader's response to the permission prompt. */
  promptResult?: NotificationPermission;
  onChange?(shownNotifications: LocalNotification[]): void;
}

export const createFakeNotifications = ({
  promptResult = 'granted',
  onChange,
}: FakeNotificationOptions = {}) => {
  let permission: NotificationPermission = 'undetermined';
  let shownNotifications: LocalNotification[] = [];
  let pressListener: ((notificationId: string) => void) | undefined;

  const setShownNotifications = (notifications: LocalNotification[]) => {
    shownNotifications = notifications;
    onChange?.(notifications);
  };
  const omitNotification = (notificationId: string) =>
    shownNotifications.filter(({ id }) => id !== notificationId);

  return {
    getPermission: async () => permission,
    requestPermission: async () => {
      if (permission === 'undetermined') {
        permission = promptResult;
      }
      return permission;
    },
    showNotification: async (notification: LocalNotification) => {
      if (permission === 'granted') {
        setShownNotifications([
          ...omitNotification(notification.id),
          notification,
        ]);
      }
    },
    removeAllNotifications: async () => setShownNotifications([]),
    getLaunchNotificationId: async (): Promise<string | null> => null,
    subscribeToPresses: (listener: (notificationId: string) => void) => {
      pressListener = listener;
    },
    getShownNotifications: () => shownNotifications,
    setPermission: (value: NotificationPermission) => {
      permission = value;
    },
    pressNotification: (notificationId: string) => {
      setShownNotifications(omitNotification(notificationId));
      pressListener?.(notificationId);
    },
  };
};
