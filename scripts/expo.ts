import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

import { ROOT } from './paths';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line without its network calls. Its output goes to stderr. */
export function runExpo(args: string[], projectDir = path.join(ROOT, 'mobile')) {
  execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd: projectDir,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    stdio: ['ignore', 2, 2],
  });
}
