import { PoolDeferral, PoolRefusal } from '@olive/core/pool';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  if (error instanceof PoolDeferral) {
    return reply
      .code(503)
      .header('retry-after', error.retryAfterSeconds)
      .send({ message: error.message });
  }
  if (error instanceof PoolRefusal) {
    return reply.code(400).send({ message: error.message, field: error.field });
  }
  const status = error.statusCode ?? 500;
  if (status !== 500) return reply.code(status).send({ message: error.message });

  // Only the route's pattern: nothing about the caller, or what they sent.
  console.error(`${request.method} ${request.routeOptions.url} failed: ${error.stack}`);
  return reply.code(500).send({ message: 'The pool failed. Try again later.' });
}
