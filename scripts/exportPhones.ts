import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './expo';

const folder = mkdtempSync(path.join(tmpdir(), 'olive-phones-'));
try {
  runExpo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', folder]);
} finally {
  rmSync(folder, { recursive: true });
}
