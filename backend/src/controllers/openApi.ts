import fastifySwagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod/mini';

export const jsonSchemaOf = (schema: z.ZodMiniType, description?: string) => ({
  ...z.toJSONSchema(schema, { target: 'openapi-3.0' }),
  description,
});

/** Describes the routes that are added after it. */
export async function describeApi(server: FastifyInstance) {
  await server.register(fastifySwagger, {
    openapi: { openapi: '3.0.3', info: { title: 'Olive Yield province pool', version: '1' } },
  });
  server.get('/openapi.json', { schema: { hide: true } }, async () => server.swagger());
}
