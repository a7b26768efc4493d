import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DIST } from './paths';

/** The built server on a free loopback port, with an empty data folder of its own. */
export async function startServer(variables: Record<string, string> = {}) {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'olive-server-'));
  const server = spawn(process.execPath, [path.join(DIST, 'server.mjs')], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', DATA_DIR: dataDir, ...variables },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  const stopWithUs = () => server.kill();
  process.once('exit', stopWithUs);
  const origin = await new Promise<string>((resolve, reject) => {
    server.stdout.on('data', (printed) => {
      const [address] = /http:\/\/[\w.]+:\d+/.exec(String(printed)) ?? [];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error('The server stopped before it was listening')));
  });

  async function stop() {
    process.off('exit', stopWithUs);
    server.kill();
    await exited;
    rmSync(dataDir, { recursive: true, force: true });
  }
  return { origin, stop };
}
