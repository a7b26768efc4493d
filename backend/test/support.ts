import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Database from 'better-sqlite3';

import { createServer } from '../src/createServer';
import { readEnvironment } from '../src/environment';

export const NOW = new Date('2025-08-31T23:30:15Z');

export const RECORD = {
  province: 'IT-BA',
  date: '2024-11-10',
  season: '2024/25',
  olivesKg: 500,
  oilKg: 80,
};

const cleanUps = [];
export const afterThisTest = (cleanUp) => cleanUps.unshift(cleanUp);
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0)) await cleanUp();
});

export function emptyFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'olive-pool-'));
  afterThisTest(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export function inPoolFile(dataDir, work) {
  const database = new Database(path.join(dataDir, 'pool.sqlite'));
  try {
    return work(database);
  } finally {
    database.close();
  }
}

export const rowsIn = (dataDir) =>
  inPoolFile(dataDir, (database) => database.prepare('SELECT * FROM shares').all());

/** The real server in this process, on a free loopback port. */
export async function startPool(variables = {}, options = {}) {
  const environment = readEnvironment({ DATA_DIR: emptyFolder(), ...variables });
  const server = await createServer(environment, { now: () => NOW, ...options });
  afterThisTest(() => server.close());
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  return { server, origin, dataDir: environment.DATA_DIR };
}
