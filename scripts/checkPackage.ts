import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { name, version } from '../package.json';
import { DIST, ROOT } from './paths';

const HOST = '127.0.0.1';
const SERVER_LIFETIME_MS = 60_000;
const SHARE = {
  province: 'IT-BA',
  date: '2024-11-10',
  season: '2024/25',
  olivesKg: 500,
  oilKg: 80,
};

const npm = (cwd: string, ...args: string[]) =>
  execFileSync('npm', [...args, '--loglevel', 'warn'], { cwd, stdio: ['ignore', 2, 2] });

async function freePort() {
  const probe = createServer().listen(0, HOST);
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

async function checkPreview(origin: string) {
  const web = path.join(DIST, 'web');
  const files = readdirSync(web, { recursive: true, encoding: 'utf8' }).filter((file) =>
    statSync(path.join(web, file)).isFile(),
  );
  for (const needed of ['.html', '.js', '.wasm', '.ttf']) {
    assert.ok(files.map(path.extname).includes(needed), `The web build has no ${needed} file`);
  }
  for (const file of files) {
    const response = await fetch(`${origin}/${file}`);
    const served = Buffer.from(await response.arrayBuffer());
    assert.ok(served.equals(readFileSync(path.join(web, file))), `${file} is not served as built`);
  }
  console.log(`Serves all ${files.length} files of the web preview`);
}

async function checkPool(origin: string, dataDir: string) {
  const response = await fetch(`${origin}/shares`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(SHARE),
  });
  assert.ok(response.ok, `The share was refused: ${await response.text()}`);

  const query = new URLSearchParams({ province: SHARE.province, season: SHARE.season });
  const stats = await (await fetch(`${origin}/stats?${query}`)).json();
  assert.equal(stats.count, 1);

  const isDatabase = (file: string) =>
    readFileSync(path.join(dataDir, file), 'latin1').startsWith('SQLite format 3');
  assert.ok(readdirSync(dataDir).some(isDatabase), 'DATA_DIR holds no database');
  console.log('Accepts a share and keeps it under DATA_DIR');
}

async function checkCommand(project: string, dataDir: string) {
  const command = path.join(project, 'node_modules/.bin/olive-yield');
  const port = await freePort();
  const options = {
    cwd: project,
    env: { ...process.env, HOST, PORT: String(port), DATA_DIR: dataDir },
    timeout: SERVER_LIFETIME_MS,
  };
  const help = execFileSync(command, ['--help'], { ...options, encoding: 'utf8' });
  for (const variable of ['PORT', 'HOST', 'DATA_DIR']) {
    assert.ok(help.includes(variable), `--help does not explain ${variable}`);
  }

  const server = spawn(command, { ...options, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(server, 'exit');
  try {
    const origin = `http://${HOST}:${port}`;
    const [announced] = await Promise.race([once(server.stdout, 'data'), exited]);
    assert.ok(String(announced).includes(origin), `The server did not start at ${origin}`);
    await checkPreview(origin);
    await checkPool(origin, dataDir);
  } finally {
    server.kill();
    await exited;
  }
}

const folder = mkdtempSync(path.join(tmpdir(), 'olive-package-'));
try {
  const project = path.join(folder, 'empty');
  mkdirSync(project);
  npm(ROOT, 'pack', '--pack-destination', folder);
  npm(project, 'install', '--prefix', project, path.join(folder, `${name}-${version}.tgz`));
  await checkCommand(project, path.join(folder, 'data'));
} finally {
  rmSync(folder, { recursive: true });
}
