import { isIP } from 'node:net';

import type { FastifyInstance } from 'fastify';

const withoutPort = (hop: string) => (isIP(hop) ? hop : hop.replace(/:\d+$|[[\]]/g, ''));

/** Some proxies forward `address:port`, which would make each connection a new sender. */
export function dropForwardedPorts(server: FastifyInstance) {
  server.addHook('onRequest', async ({ raw: { headers } }) => {
    const hops = headers['x-forwarded-for'];
    if (hops) headers['x-forwarded-for'] = String(hops).replace(/[^,\s]+/g, withoutPort);
  });
}
