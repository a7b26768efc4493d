import fastifyRateLimit, { normalizeIP } from '@fastify/rate-limit';
import {
  MIN_RECORDS,
  poolProblemSchema,
  provinceStatsSchema,
  sharedRecordSchema,
  shareReceiptSchema,
  statsQuerySchema,
} from '@olive/core/pool';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod/mini';

import type { PoolService } from '../services/poolService';
import { jsonSchemaOf } from './openApi';

const MAX_SHARE_BYTES = 1000;

const problem = (description: string) => jsonSchemaOf(poolProblemSchema, description);

const SHARE_SCHEMA = {
  summary: 'Add one milling to the pool',
  description: 'The date is no later than tomorrow in UTC, and the season is the one it falls in.',
  body: jsonSchemaOf(sharedRecordSchema),
  response: {
    200: jsonSchemaOf(shareReceiptSchema, 'Stored. The same record again gets the same id.'),
    400: problem('Not a valid record'),
    413: problem(`Over ${MAX_SHARE_BYTES} bytes`),
    415: problem('Not application/json'),
    503: problem('Too many shares from this address: see Retry-After'),
  },
};

const STATS_SCHEMA = {
  summary: 'Yield statistics of one province in one season',
  querystring: jsonSchemaOf(statsQuerySchema),
  response: {
    200: jsonSchemaOf(provinceStatsSchema, `Percentages, or null under ${MIN_RECORDS} records`),
    400: problem('Not a known province, or not a season'),
  },
};

const HEALTH_SCHEMA = {
  summary: 'Whether the pool can read and write its database',
  response: {
    200: jsonSchemaOf(z.object({ status: z.literal('ok') }), 'It can'),
    500: problem('It cannot'),
  },
};

export async function poolController(
  server: FastifyInstance,
  { pool, sharesPerMinute }: { pool: PoolService; sharesPerMinute: number },
) {
  // The service reads requests by core's rules. Fastify's own validator would get there first, and
  // quietly drop extra keys and turn text into numbers.
  server.setValidatorCompiler(() => () => true);
  server.removeContentTypeParser('text/plain');
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  await server.register(fastifyRateLimit, {
    global: false,
    // Not 429: the app marks a share as failed on any 4xx, and keeps it pending on a 5xx.
    errorResponseBuilder: (_request, { after }) =>
      Object.assign(new Error(`Too many shares. Try again in ${after}.`), { statusCode: 503 }),
  });

  server.post(
    '/shares',
    {
      schema: SHARE_SCHEMA,
      bodyLimit: MAX_SHARE_BYTES,
      config: { rateLimit: { max: sharesPerMinute, timeWindow: '1 minute' } },
    },
    async ({ body, ip }) => pool.share(body, normalizeIP(ip)),
  );
  server.get('/stats', { schema: STATS_SCHEMA }, async ({ query }) => pool.stats(query));
  server.get('/health', { schema: HEALTH_SCHEMA }, async () => pool.health());
}
