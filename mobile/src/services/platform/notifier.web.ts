/** Notifee schedules nothing in a browser, so the Cellar banner does the reminding. */
export const loadNotifier = () => null;
