import { NativeModules, Platform } from 'react-native';

import { whenPhoneIsWiped } from '../phone';

// Only Notifee's native side is faked, so its own JavaScript checks every call.

const defaults = () => ({
  userAllows: true,
  timesAsked: 0,
  channels: new Map(),
  blockedChannels: new Set(),
  pending: new Map(),
});

export const notifications = defaults();
whenPhoneIsWiped(() => Object.assign(notifications, defaults()));

/** The pending notifications, soonest first, each with its local time. */
export const scheduled = () =>
  [...notifications.pending.values()]
    .sort((a, b) => a.timestamp - b.timestamp)
    .map(
      ({ timestamp, body }) => `${new Date(timestamp).toLocaleString('sv').slice(0, 16)} ${body}`,
    );

async function settings() {
  // Android has no "not determined".
  const beforeAsking = Platform.OS === 'ios' ? -1 : 0;
  const status = notifications.timesAsked > 0 ? Number(notifications.userAllows) : beforeAsking;
  return { authorizationStatus: status };
}

/** Android shows the text as HTML. */
const asDisplayed = (text) =>
  Platform.OS === 'android'
    ? text.replace(/<.*?>/g, '').replaceAll('&lt;', '<').replaceAll('&amp;', '&')
    : text;

const nativeSide = {
  ANDROID_API_LEVEL: 35,
  addListener() {},
  removeListeners() {},
  getNotificationSettings: settings,
  requestPermission() {
    notifications.timesAsked++;
    return settings();
  },
  // A channel that exists keeps its sound.
  createChannel: async ({ id, sound }) =>
    void (notifications.channels.has(id) || notifications.channels.set(id, { sound })),
  deleteChannel: async (id) => void notifications.channels.delete(id),
  isChannelBlocked: async (id) => notifications.blockedChannels.has(id),
  getTriggerNotificationIds: async () => [...notifications.pending.keys()],
  cancelTriggerNotification: async (id) => void notifications.pending.delete(id),
  cancelAllNotificationsWithIds: async (ids) =>
    ids.forEach((id) => notifications.pending.delete(id)),
  async createTriggerNotification({ id, body, android, ios }, { timestamp, alarmManager }) {
    // On a phone each of these ends in a notification that never shows, with no error.
    if (alarmManager) throw new Error('An exact alarm needs a permission that the app lacks');
    if (Platform.OS === 'android' && !notifications.channels.has(android.channelId)) {
      throw new Error('No such channel');
    }
    const { sound } = Platform.OS === 'ios' ? ios : notifications.channels.get(android.channelId);
    notifications.pending.set(id, { body: asDisplayed(body), timestamp, sound });
    if (notifications.pending.size > 50) throw new Error('Too many pending notifications');
  },
};

export function installNotifee(isInBuild = true) {
  NativeModules.NotifeeApiModule = isInBuild ? nativeSide : undefined;
}
