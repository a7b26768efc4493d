import { plannedReminders } from '@olive/core/cellar';

import { translatorFor } from '../i18n/translator';
import { selectContainers } from './database/containerRows';
import { putPreferences } from './database/preferenceRows';
import { loadNotifier } from './platform/notifier';
import type { Services } from './services';
import { loadSettings, localeOf } from './settingsService';

type NotificationAccess = 'allowed' | 'notAsked' | 'denied' | 'unavailable';

// Notifee refuses a moment that has passed by the time it is scheduled.
const SCHEDULING_MARGIN_MS = 5000;

export async function notificationAccess({ store }: Services): Promise<NotificationAccess> {
  const isAllowed = await loadNotifier()
    ?.isAllowed()
    .catch(() => undefined);
  if (isAllowed === undefined) return 'unavailable';
  if (isAllowed) return 'allowed';
  // Android reports "never asked" as denied.
  const { notificationsAsked } = await store.preferences();
  return notificationsAsked ? 'denied' : 'notAsked';
}

/**
 * Derives the scheduled notifications from the data. With `mayAsk`, first asks for permission
 * if there is now a container to be reminded of and the grower has never been asked.
 */
export const syncReminders = (services: Services, { mayAsk }: { mayAsk: boolean }) =>
  services.inTurn.reminders(async () => {
    const notifier = loadNotifier();
    if (!notifier) return;
    const settings = await loadSettings(services);
    const containers = settings.remindersOn ? await selectContainers(services.store.db) : [];

    const isNeeded = containers.some((each) => !each.archived && each.rackIntervalDays !== null);
    if (mayAsk && isNeeded && (await notificationAccess(services)) === 'notAsked') {
      await notifier.askPermission();
      await services.store.write((tx) => putPreferences(tx, { notificationsAsked: true }));
    }

    const { t } = translatorFor(localeOf(settings).language);
    const from = new Date(services.now().getTime() + SCHEDULING_MARGIN_MS);
    const due = plannedReminders(
      (await notifier.isAllowed()) ? containers : [],
      settings.reminderTime,
      from,
    );
    await notifier.scheduleOnly(
      due.map(({ container: { id, name }, at }) => ({
        id,
        at,
        title: t('reminders.notificationTitle'),
        body: t('reminders.due', { name }),
      })),
      t('reminders.title'),
    );
  });
