import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './expo';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BYTECODE_MB = 5;
const MAX_ASSETS_MB = 1;

type ExportMetadata = {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string; assets: { path: string }[] }>;
};

const folder = mkdtempSync(path.join(tmpdir(), 'olive-phones-'));

function weigh(label: string, files: string[], limitMb: number) {
  const bytes = files.reduce((sum, file) => sum + statSync(path.join(folder, file)).size, 0);
  const megabytes = bytes / 1e6;
  const fits = megabytes <= limitMb;
  console.log(`${label}: ${megabytes.toFixed(2)} MB, ${fits ? 'within' : 'OVER'} ${limitMb} MB`);
  if (!fits) process.exitCode = 1;
}

try {
  const platforms = PLATFORMS.flatMap((name) => ['--platform', name]);
  // As in a release, the source maps take about 1 MB of debug information out of the bytecode.
  runExpo(['export', ...platforms, '--source-maps', '--output-dir', folder]);
  const { fileMetadata }: ExportMetadata = JSON.parse(
    readFileSync(path.join(folder, 'metadata.json'), 'utf8'),
  );
  for (const platform of PLATFORMS) {
    const { bundle, assets } = fileMetadata[platform];
    weigh(`${platform} bytecode`, [bundle], MAX_BYTECODE_MB);
    weigh(
      `${platform} fonts and icons`,
      assets.map((asset) => asset.path),
      MAX_ASSETS_MB,
    );
  }
} finally {
  rmSync(folder, { recursive: true });
}
