import type { FastifyInstance } from 'fastify';

const FORWARDING_HEADERS = ['x-forwarded-for', 'forwarded', 'x-real-ip'];

/** Behind a proxy that is not believed, all growers share one address and its limits. */
export function warnOfUntrustedProxy(server: FastifyInstance) {
  let hasWarned = false;
  server.addHook('onRequest', async ({ headers, ips = [] }) => {
    if (hasWarned || ips.length > 1 || !FORWARDING_HEADERS.some((name) => name in headers)) return;
    hasWarned = true;
    console.warn(
      'A forwarding header was ignored. If a proxy stands in front of the pool, list it in ' +
        'TRUST_PROXY and have it send X-Forwarded-For, or all growers count as one address.',
    );
  });
}
