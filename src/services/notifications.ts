import { Platform } from 'react-native';
import notifyKit, {
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { encode } from 'html-entities';
import { LIGHT_COLORS } from '../theme/colors';
import type {
  NotificationPermission,
  Notifications,
} from '../types/dependencies.types';

/** Android reports `DENIED` before the first request, too. */
const toPermission = ({
  authorizationStatus,
}: NotificationSettings): NotificationPermission => {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED
    ? 'denied'
    : 'granted';
};

/** The library parses a title and a body as HTML on Android. */
const escapeText = (text: string): string =>
  Platform.OS === 'android' ? encode(text).replaceAll('\n', '<br>') : text;

export const notifications: Notifications = {
  getPermission: async () =>
    toPermission(await notifyKit.getNotificationSettings()),

  requestPermission: async () =>
    toPermission(
      await notifyKit.requestPermission({ badge: false, carPlay: false }),
    ),

  showNotification: async ({ id, title, body, isSilent, channelName }) => {
    const sound = isSilent ? {} : { sound: 'default' };
    const appearance = {
      ...sound,
      importance: isSilent ? AndroidImportance.LOW : AndroidImportance.HIGH,
      visibility: AndroidVisibility.PRIVATE,
    };
    // A channel's sound cannot change, so quiet hours have a channel of their own.
    const channelId = isSilent ? 'quiet-alerts' : 'alerts';
    await notifyKit.createChannel({
      ...appearance,
      id: channelId,
      name: channelName,
      vibration: !isSilent,
    });
    await notifyKit.displayNotification({
      id,
      title: escapeText(title),
      body: escapeText(body),
      android: {
        ...appearance,
        channelId,
        smallIcon: 'ic_notification',
        color: LIGHT_COLORS.accent,
        onlyAlertOnce: true,
        showTimestamp: true,
        pressAction: { id: 'default' },
        style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      },
      ios: sound,
    });
  },

  removeAllNotifications: () => notifyKit.cancelAllNotifications(),

  // iOS queues the press for the listeners, but Android drops it if JavaScript has not started.
  getLaunchNotificationId: async () =>
    Platform.OS === 'android'
      ? ((await notifyKit.getInitialNotification())?.notification.id ?? null)
      : null,

  subscribeToPresses: listener => {
    const handleEvent = async ({ type, detail }: Event) => {
      if (type === EventType.PRESS && detail.notification?.id) {
        listener(detail.notification.id);
      }
    };
    notifyKit.onForegroundEvent(handleEvent);
    notifyKit.onBackgroundEvent(handleEvent);
  },
};
