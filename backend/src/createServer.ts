import Fastify from 'fastify';

import { answerError } from './controllers/answerError';
import { dropForwardedPorts } from './controllers/forwardedPorts';
import { describeApi } from './controllers/openApi';
import { poolController } from './controllers/poolController';
import { previewController } from './controllers/previewController';
import { warnOfUntrustedProxy } from './controllers/proxyWarning';
import type { Environment } from './environment';
import { openPoolFile } from './repositories/poolFile';
import { createShareRepository } from './repositories/shareRepository';
import { createDailyAllowance } from './services/dailyAllowance';
import { createPoolService } from './services/poolService';

interface ServerOptions {
  /** The exported web app. Without it, only the pool is served. */
  previewDir?: string;
  now?: () => Date;
}

export async function createServer(
  { DATA_DIR, SHARES_PER_MINUTE, RECORDS_PER_DAY, TRUST_PROXY }: Environment,
  { previewDir, now = () => new Date() }: ServerOptions = {},
) {
  const server = Fastify({
    // A request log would hold addresses, and the provinces that they asked about.
    logger: false,
    trustProxy: TRUST_PROXY.length > 0 && TRUST_PROXY,
    // Well past the app's own deadline, so that it never sees the 408 and takes it for a refusal.
    requestTimeout: 30_000,
  });
  server.setErrorHandler(answerError);
  dropForwardedPorts(server);
  warnOfUntrustedProxy(server);
  if (previewDir) await server.register(previewController, { previewDir });
  await describeApi(server);

  const database = openPoolFile(DATA_DIR);
  server.addHook('onClose', async () => void database.close());
  await server.register(poolController, {
    pool: createPoolService(
      createShareRepository(database),
      createDailyAllowance(RECORDS_PER_DAY),
      now,
    ),
    sharesPerMinute: SHARES_PER_MINUTE,
  });
  return server;
}
