import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { runExpo } from './expo';
import { DIST, ROOT } from './paths';

const NOT_SOURCE = /^(node_modules|android|ios|dist|test|\..*)$|\.test\.tsx?$/;

function sourceFiles(entry: string): string[] {
  if (!statSync(entry).isDirectory()) return [entry];
  return readdirSync(entry)
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => sourceFiles(path.join(entry, name)));
}

/** Builds `output` unless its sources are, byte for byte, the ones it was last built from. */
function buildIfStale(output: string, sources: string[], build: (target: string) => void) {
  const hash = createHash('sha256');
  for (const file of [...sources, 'core', 'scripts/build.ts', 'package-lock.json']) {
    for (const source of sourceFiles(path.join(ROOT, file))) {
      hash.update(path.relative(ROOT, source)).update(readFileSync(source));
    }
  }
  const digest = hash.digest('hex');
  const target = path.join(DIST, output);
  const stamp = path.join(DIST, `.${output}.sha256`);
  if (existsSync(target) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;

  rmSync(stamp, { force: true });
  build(target);
  writeFileSync(stamp, digest);
}

buildIfStale('server.mjs', ['backend'], (outfile) =>
  buildSync({
    entryPoints: [path.join(ROOT, 'backend/src/server.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // Native, so it is the one package that an install has to bring.
    external: ['better-sqlite3'],
    // Fastify is CommonJS, and expects a require() that a module does not have.
    banner: {
      js: "import * as nodeModule from 'node:module'; const require = nodeModule.createRequire(import.meta.url);",
    },
  }),
);

buildIfStale('web', ['mobile'], (target) =>
  runExpo(['export', '--platform', 'web', '--output-dir', target]),
);
