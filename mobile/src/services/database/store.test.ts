import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { databasePath, phone } from '../../../test/phone';
import { putPreferences } from './preferenceRows';
import { createStore } from './store';

const keysIn = async ({ db }) =>
  (await db.selectFrom('preferences').select('key').execute()).map(({ key }) => key);

function leaveDatabase(sql) {
  mkdirSync(path.dirname(databasePath()), { recursive: true });
  new Sqlite(databasePath()).exec(sql).close();
  return readFileSync(databasePath());
}

test('work that overlaps a failing transaction neither joins it nor is undone by it', async () => {
  const store = createStore();
  const told = jest.fn();
  store.onWrite(told);
  const outcomes = await Promise.allSettled([
    store.write((tx) => putPreferences(tx, { first: 1 })),
    store.write(async (tx) => {
      await putPreferences(tx, { doomed: 1 });
      throw new Error('refused');
    }),
    putPreferences(store.db, { loose: 1 }),
    store.write((tx) => putPreferences(tx, { last: 1 })),
  ]);
  expect(outcomes.filter(({ status }) => status === 'rejected')).toHaveLength(1);
  expect(await keysIn(store)).toEqual(['first', 'last', 'loose']);
  expect(told).toHaveBeenCalledTimes(2);
});

test('a write ends only once its listeners have caught up', async () => {
  const store = createStore();
  let seen = [];
  store.onWrite(async () => void (seen = await keysIn(store)));
  await store.write((tx) => putPreferences(tx, { fresh: 1 }));
  expect(seen).toEqual(['fresh']);
});

test.each([
  ['comes from a newer app', 'create table future (x); pragma user_version = 99', 'newerVersion'],
  ['cannot be migrated', 'create table preferences (x)', 'unreadable'],
])('a database that %s is reported and left byte for byte', async (_why, sql, trouble) => {
  const before = leaveDatabase(sql);
  await expect(keysIn(createStore())).rejects.toMatchObject({ trouble });
  expect(readFileSync(databasePath()).equals(before)).toBe(true);
});

test('a database that failed to open is tried again by the next query', async () => {
  const store = createStore();
  phone.beforeOpen = () => Promise.reject(new Error('disk I/O error'));
  await expect(keysIn(store)).rejects.toMatchObject({ trouble: 'unreadable' });
  phone.beforeOpen = async () => {};
  expect(await keysIn(store)).toEqual([]);
});
