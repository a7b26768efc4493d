import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

import { ROOT } from './paths';

const BINARY_FOLDERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const hermes = path.join(
  path.dirname(createRequire(import.meta.url).resolve('hermes-engine-cli/package.json')),
  BINARY_FOLDERS[process.platform] ?? 'linux64-bin',
  'hermes',
);

const [bundle] = buildSync({
  entryPoints: [path.join(ROOT, 'core/test/runOnHermes.ts')],
  bundle: true,
  write: false,
  target: 'es2019',
}).outputFiles;

// The command-line engine is older than the app's: it has no classes or block scoping.
const lowered = transformSync(bundle?.text ?? '', {
  filename: 'cases.js',
  configFile: false,
  compact: false,
  presets: [['@react-native/babel-preset', { enableBabelRuntime: false }]],
});

const folder = mkdtempSync(path.join(tmpdir(), 'olive-hermes-'));
try {
  const script = path.join(folder, 'cases.js');
  writeFileSync(script, lowered?.code ?? '');
  execFileSync(hermes, ['-w', script], { stdio: 'inherit' });
} finally {
  rmSync(folder, { recursive: true });
}
