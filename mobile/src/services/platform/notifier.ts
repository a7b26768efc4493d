import type * as Notifee from '@notifee/react-native';
import { NativeModules, Platform } from 'react-native';

interface PlannedNotification {
  id: string;
  at: Date;
  title: string;
  body: string;
}

interface Notifier {
  /** Notifee expects a handler from the entry file, though a tap only has to open the app. */
  acceptBackgroundEvents(): void;
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<void>;
  /** Leaves exactly these pending. Android shows `channelName` in its own settings. */
  scheduleOnly(notifications: PlannedNotification[], channelName: string): Promise<void>;
}

// Android never changes the sound of a channel that exists, and release 1.0 made a silent one.
const CHANNEL_ID = 'racking-with-sound';
const SILENT_CHANNEL_ID = 'racking';

/** On Android, Notifee reads a notification's text as HTML, and a container's name is in it. */
const asPlainText = (text: string) =>
  Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;

/** Null in a build without Notifee's native side. */
export function loadNotifier(): Notifier | null {
  // Loading the library throws then, and Metro makes that fatal even inside a try.
  if (!NativeModules.NotifeeApiModule) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- only after the check above
  const library: typeof Notifee = require('@notifee/react-native');
  const { default: notifee, AuthorizationStatus, TriggerType } = library;

  return {
    acceptBackgroundEvents: () => notifee.onBackgroundEvent(async () => {}),

    async isAllowed() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return (
        authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
        !(await notifee.isChannelBlocked(CHANNEL_ID))
      );
    },

    async askPermission() {
      await notifee.requestPermission();
    },

    async scheduleOnly(notifications, channelName) {
      for (const id of await notifee.getTriggerNotificationIds()) {
        if (!notifications.some((planned) => planned.id === id)) {
          await notifee.cancelTriggerNotification(id);
        }
      }
      if (notifications.length > 0) {
        await notifee.createChannel({ id: CHANNEL_ID, name: channelName, sound: 'default' });
        await notifee.deleteChannel(SILENT_CHANNEL_ID);
      }
      for (const { id, at, title, body } of notifications) {
        const android = {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_racking_reminder',
          pressAction: { id: 'default' },
        };
        // No alarmManager option: Android then needs no exact-alarm permission.
        await notifee.createTriggerNotification(
          {
            id,
            title: asPlainText(title),
            body: asPlainText(body),
            android,
            ios: { sound: 'default' },
          },
          { type: TriggerType.TIMESTAMP, timestamp: at.getTime() },
        );
      }
    },
  };
}
