import { Platform } from 'react-native';

import {
  comeBack,
  fill,
  isShown,
  launch,
  pickMoment,
  restart,
  tap,
  textOf,
  wait,
} from '../../test/app';
import { installNotifee, notifications, scheduled } from '../../test/fakes/notifeeNative';
import {
  addContainer,
  addMilling,
  choose,
  openPlace,
  openTab,
  setLevel,
  tapAll,
} from '../../test/journeys';

const DRUM = { name: 'Drum', capacity: '100' };
const dueAt = (moment, name = 'Drum') => `${moment} ${name}: racking is due.`;

test('acceptance 9: with notifications denied, Cellar shows the banner the next day', async () => {
  notifications.userAllows = false;
  await launch('2025-01-15T10:00');
  await addContainer({ ...DRUM, rackInterval: '1' });
  expect(isShown('racking-banner')).toBe(false);

  await comeBack('2025-01-16T07:00');
  expect(textOf('racking-banner')).toBe('Drum: racking is due, but it is still empty.');
  expect(textOf('place-Drum')).toContain('Time to rack');
  await tap('tab-Settings');
  expect(textOf('notifications-off')).toContain('tap Notifications and allow them');
  await tap('setting-reminders');
  await tap('tab-Cellar');
  expect(isShown('racking-banner')).toBe(false);
});

test('on Android, switching off the reminders’ channel brings the banner', async () => {
  await launch('2025-01-15T10:00');
  await addContainer({ ...DRUM, rackInterval: '1' });
  notifications.blockedChannels.add('racking-with-sound');
  await comeBack('2025-01-16T07:00');
  expect(isShown('racking-banner')).toBe(Platform.OS === 'android');
});

test('a build without Notifee works, and reminds by banner until marked racked', async () => {
  installNotifee(false);
  await launch('2025-01-15T10:00');
  await addContainer(DRUM);
  await setLevel('Drum', '50');
  await restart('2025-02-14T08:00');
  await tap('tab-Cellar');
  expect(textOf('racking-banner')).toBe('Drum: racking is due.');
  await tap('place-Drum');
  await tap('mark-racked');
  expect(textOf('next-racking')).toBe('16 Mar 2025');
  await tap('back');
  expect(isShown('racking-banner')).toBe(false);
});

test('permission is asked once, at the first container; allowing it later schedules', async () => {
  notifications.userAllows = false;
  await launch('2025-01-15T10:00');
  await addMilling({ olives: '500', oil: '80' });
  expect(notifications.timesAsked).toBe(0);
  await addContainer(DRUM);
  await setLevel('Drum', '50');
  expect([notifications.timesAsked, scheduled()]).toEqual([1, []]);

  notifications.userAllows = true;
  await comeBack();
  expect(scheduled()).toEqual([dueAt('2025-02-14 09:00')]);
});

test('a reminder counts from the fill, ignores a top-up, follows the interval and ends when emptied', async () => {
  await launch('2025-01-15T10:00');
  await addContainer(DRUM);
  expect(scheduled()).toEqual([]);
  await addMilling({ olives: '200', oil: '30', date: '2025-01-05', into: 'Drum' });
  await addMilling({ olives: '200', oil: '30', into: 'Drum' });
  expect(scheduled()).toEqual([dueAt('2025-02-04 09:00')]);

  for (const [rackInterval, expected] of [
    ['', []],
    ['20', [dueAt('2025-01-25 09:00')]],
  ]) {
    await openPlace('Drum');
    await tap('edit');
    await fill({ rackInterval });
    await tap('save');
    expect(scheduled()).toEqual(expected);
  }

  await setLevel('Drum', '0');
  expect(scheduled()).toEqual([]);
  await addMilling({ olives: '200', oil: '30', date: '2025-01-14', into: 'Drum' });
  await tap('went-in-later');
  expect(scheduled()).toEqual([dueAt('2025-02-04 09:00')]);
});

test('a racking transfer marks its destination, until it is deleted', async () => {
  await launch('2025-01-15T10:00');
  await addContainer(DRUM);
  await addMilling({ olives: '200', oil: '30', date: '2025-01-05', into: 'Drum' });
  await setLevel('unassigned', '10');
  await tap('transfer');
  await tap('all');
  await tap('isRacking');
  await tap('save');
  expect(scheduled()).toEqual([dueAt('2025-02-14 09:00')]);
  await tap('history-transfer');
  await pickMoment('date', '2025-01-10');
  await tap('save');
  expect(scheduled()).toEqual([dueAt('2025-02-09 09:00')]);
  await openPlace('Drum');
  await tapAll('edit-racking', 'delete', 'confirm');
  expect(scheduled()).toEqual([dueAt('2025-02-04 09:00')]);
});

test('an overdue reminder takes the next reminder hour, and follows hour, language and switch', async () => {
  await launch('2025-01-15T10:00');
  await addContainer(DRUM);
  await addMilling({ olives: '200', oil: '30', date: '2024-11-01', into: 'Drum' });
  expect(scheduled()).toEqual([dueAt('2025-01-16 09:00')]);
  await openTab('Cellar');
  expect(isShown('racking-banner')).toBe(false);
  expect(textOf('place-Drum')).toContain('Time to rack');

  await tap('tab-Settings');
  await pickMoment('reminder-time', '18:30');
  await choose('setting-language', 'Italiano');
  expect(scheduled()).toEqual(['2025-01-15 18:30 Drum: è ora del travaso.']);

  notifications.pending.clear();
  await restart('2025-01-15T19:00');
  expect(scheduled()).toEqual(['2025-01-16 18:30 Drum: è ora del travaso.']);
  await tap('tab-Settings');
  await tap('setting-reminders');
  expect(scheduled()).toEqual([]);
});

test('a container’s name stays text in its notification', async () => {
  const name = '<b>A</b> &amp; {{name}} $t(common.back)';
  await launch('2025-01-15T10:00');
  await addContainer({ ...DRUM, name });
  await setLevel(name, '50');
  expect(scheduled()).toEqual([dueAt('2025-02-14 09:00', name)]);
});

test('a reminder makes a sound, also on a phone that has the silent channel of release 1.0', async () => {
  if (Platform.OS === 'android') notifications.channels.set('racking', {});
  await launch('2025-01-15T10:00');
  await addContainer(DRUM);
  await setLevel('Drum', '50');
  expect([...notifications.pending.values()]).toMatchObject([{ sound: 'default' }]);
  expect(notifications.channels.has('racking')).toBe(false);
});

test('Mark racked can be undone, and its day changed or removed', async () => {
  await launch('2025-01-15T10:00');
  await addContainer(DRUM);
  await addMilling({ olives: '200', oil: '30', date: '2024-12-01', into: 'Drum' });
  await openPlace('Drum');
  expect(textOf('racking-due')).toBe('Time to rack');
  await tapAll('mark-racked', 'mark-racked');
  expect([textOf('next-racking'), isShown('racking-due')]).toEqual(['14 Feb 2025', false]);
  await tap('undo-racked');
  expect(textOf('next-racking')).toBe('31 Dec 2024');

  await tapAll('mark-racked', 'edit-racking');
  await pickMoment('racked-on', '2025-01-08');
  await tap('save');
  expect(scheduled()).toEqual([dueAt('2025-02-07 09:00')]);
  await tapAll('mark-racked', 'edit-racking', 'not-racked', 'save');
  expect(textOf('last-racked')).toBe('8 Jan 2025');
  await tapAll('edit-racking', 'not-racked', 'save');
  expect(isShown('last-racked')).toBe(false);
});

test('the banner appears at midnight, stays short, and opens a container', async () => {
  notifications.userAllows = false;
  await launch('2025-01-15T23:58');
  for (const name of ['A', 'B', 'C', 'D'])
    await addContainer({ name, capacity: '10', rackInterval: '1' });
  await wait(new Date('2025-01-15T23:59:59').getTime() - Date.now());
  expect(isShown('racking-banner')).toBe(false);
  await wait(1000);
  expect(textOf('racking-banner')).toBe('A, B +2: racking is due.');
  await tap('racking-banner');
  expect(textOf('place')).toMatch(/^A /);
});
