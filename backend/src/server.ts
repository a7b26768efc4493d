import { fileURLToPath } from 'node:url';

import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

import { readEnvironment } from './environment';

const { PORT, HOST } = readEnvironment(process.env);
const server = Fastify();
await server.register(fastifyStatic, { root: fileURLToPath(new URL('web', import.meta.url)) });
console.log(`Olive Yield is at ${await server.listen({ port: PORT, host: HOST })}`);
