import { existsSync } from 'node:fs';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Expo puts a hash of the content in the name of every script and asset. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

export async function previewController(
  server: FastifyInstance,
  { previewDir }: { previewDir: string },
) {
  if (!existsSync(path.join(previewDir, 'index.html'))) {
    throw new Error(`no web preview in ${previewDir}: run "npm run build", or pass --pool-only`);
  }
  await server.register(fastifyStatic, {
    root: previewDir,
    cacheControl: false,
    setHeaders: (response, file) =>
      response.setHeader(
        'cache-control',
        HASHED_NAME.test(path.basename(file)) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
}
