#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { createServer } from './createServer';
import { readEnvironment } from './environment';
import { USAGE } from './usage';

const SHUTDOWN_GRACE_MS = 5000;

async function serve(previewDir: string | undefined) {
  const environment = readEnvironment(process.env);
  const { HOST: host, PORT: port } = environment;
  const server = await createServer(environment, { previewDir });
  const origin = await server.listen({ host, port }).catch(async (error: Error) => {
    await server.close();
    throw new Error(`cannot listen with HOST=${host} and PORT=${port}: ${error.message}`);
  });

  function shutDown() {
    // A client that stalls halfway through a request would otherwise hold the exit up.
    setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    void server.close();
  }
  process.once('SIGINT', shutDown).once('SIGTERM', shutDown);
  console.log(`Olive Yield is at ${origin}`);
}

try {
  const { values } = parseArgs({
    options: { 'pool-only': { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) console.log(USAGE);
  else
    await serve(values['pool-only'] ? undefined : fileURLToPath(new URL('web', import.meta.url)));
} catch (error) {
  console.error(`olive-yield: ${(error as Error).message}`);
  process.exitCode = 1;
}
