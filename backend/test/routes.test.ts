import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { emptyFolder, inPoolFile, RECORD, rowsIn, startPool } from './support';

afterEach(() => jest.restoreAllMocks());

const post = (server, options = {}) =>
  server.inject({
    method: 'POST',
    url: '/shares',
    body: JSON.stringify(RECORD),
    ...options,
    headers: { 'content-type': 'application/json', ...options.headers },
  });

describe('POST /shares', () => {
  test.each([
    ['a sixth key', { body: JSON.stringify({ ...RECORD, mill: 'A' }) }, 400, 'must not hold mill'],
    ['a list', { body: JSON.stringify([RECORD]) }, 400, 'must be a JSON object'],
    ['null', { body: 'null' }, 400, 'must be a JSON object'],
    ['broken JSON', { body: '{"province":' }, 400, 'not valid JSON'],
    ['no body', { body: '' }, 400, 'cannot be empty'],
    ['1,001 bytes', { body: JSON.stringify(RECORD).padEnd(1001) }, 413, 'too large'],
    ['plain text', { headers: { 'content-type': 'text/plain' } }, 415, 'Unsupported Media Type'],
  ])('refuses %s', async (_name, options, status, cause) => {
    const { server, dataDir } = await startPool();
    const answer = await post(server, options);
    expect(answer.statusCode).toBe(status);
    expect(answer.json()).toEqual({ message: expect.stringContaining(cause) });
    expect(rowsIn(dataDir)).toEqual([]);
  });

  test('stores the record, a random id and the day, and nothing of the sender', async () => {
    const { server, dataDir } = await startPool();
    const sender = { remoteAddress: '127.0.0.77', headers: { 'user-agent': 'TellTalePhone' } };
    const answer = await post(server, { ...sender, body: JSON.stringify(RECORD).padEnd(1000) });

    expect(answer.headers).not.toHaveProperty('set-cookie');
    expect(rowsIn(dataDir)).toEqual([
      {
        id: answer.json().id,
        province: 'IT-BA',
        date: '2024-11-10',
        season: '2024/25',
        olives_kg: 500,
        oil_kg: 80,
        yield_ratio: '0.160000000000000000000000',
        created_at: '2025-08-31',
      },
    ]);
    for (const file of readdirSync(dataDir)) {
      expect(readFileSync(path.join(dataDir, file), 'latin1')).not.toMatch(/127\.0\.0|TellTale/);
    }
    expect((await post((await startPool()).server)).json()).not.toEqual(answer.json());
  });
});

describe('the limit on shares', () => {
  async function statuses(server, senders) {
    const codes = [];
    for (const [remoteAddress, forwardedFor] of senders) {
      const headers = forwardedFor ? { 'x-forwarded-for': forwardedFor } : {};
      codes.push((await post(server, { remoteAddress, headers })).statusCode);
    }
    return codes;
  }

  test('is 120 a minute, then a 503 with Retry-After', async () => {
    const { server } = await startPool();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
    expect(await statuses(server, Array(120).fill(['127.0.0.1']))).toEqual(Array(120).fill(200));

    clock.mockReturnValue(45_000);
    const throttled = await post(server);
    expect(throttled.statusCode).toBe(503);
    expect(throttled.headers['retry-after']).toBe('15');
    expect(throttled.json()).toEqual({ message: 'Too many shares. Try again in 15 seconds.' });
    expect((await server.inject('/stats?province=IT-BA&season=2024/25')).statusCode).toBe(200);

    clock.mockReturnValue(60_000);
    expect((await post(server)).statusCode).toBe(200);
  });

  test('believes a proxy on the same machine by default, and logs nothing', async () => {
    const warning = jest.spyOn(console, 'warn');
    const { server } = await startPool();
    const phones = Array.from({ length: 300 }, (_, index) => [
      '127.0.0.1',
      `127.1.${index >> 8}.${index % 256}`,
    ]);
    expect(new Set(await statuses(server, phones))).toEqual(new Set([200]));
    expect(warning).not.toHaveBeenCalled();
  });

  test('is per address, and says once that it ignores another peer’s X-Forwarded-For', async () => {
    const warning = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { server } = await startPool({ SHARES_PER_MINUTE: '1' });
    const senders = [['127.0.0.2', '127.0.1.1'], ['127.0.0.2', '127.0.1.2'], ['127.0.0.3']];
    expect(await statuses(server, senders)).toEqual([200, 503, 200]);
    expect(warning.mock.calls).toEqual([[expect.stringMatching(/^\D*TRUST_PROXY\D*$/)]]);
  });

  test('believes only what a declared proxy itself added', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { server } = await startPool({ SHARES_PER_MINUTE: '1', TRUST_PROXY: '127.0.0.1, ::1' });
    const throughProxy = ['127.0.1.1', '127.0.1.2', '127.0.1.3, 127.0.1.1'];
    expect(
      await statuses(
        server,
        throughProxy.map((via) => ['127.0.0.1', via]),
      ),
    ).toEqual([200, 200, 503]);
    const pastProxy = ['127.0.1.4', '127.0.1.5'];
    expect(
      await statuses(
        server,
        pastProxy.map((via) => ['127.0.0.2', via]),
      ),
    ).toEqual([200, 503]);
  });
});

test('a pool written by release 1.0.0 keeps its figures and its ids', async () => {
  const DATA_DIR = emptyFolder();
  copyFileSync(
    path.join(__dirname, 'fixtures/version-1/pool.sqlite'),
    path.join(DATA_DIR, 'pool.sqlite'),
  );
  const { server } = await startPool({ DATA_DIR });
  expect((await post(server)).json()).toEqual({ id: 'b4b3b3c5-c71b-4782-974c-4296c74d247b' });
  expect((await server.inject('/stats?province=IT-BA&season=2024/25')).json()).toEqual({
    count: 5,
    q1: 14,
    median: 16,
    q3: 18,
  });
});

test('statistics are never cached, and need both parameters', async () => {
  const { server } = await startPool();
  const answer = await server.inject('/stats?province=IT-BA&season=2024/25');
  expect(answer.headers['cache-control']).toBe('no-store');
  const refused = await server.inject('/stats?province=IT-BA');
  expect(refused.statusCode).toBe(400);
  expect(refused.json()).toEqual({ message: 'season must be given as text', field: 'season' });
});

test('a broken database is a 500, logged without the sender', async () => {
  const { server, dataDir } = await startPool();
  expect((await server.inject('/health')).json()).toEqual({ status: 'ok' });
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  inPoolFile(dataDir, (database) => database.exec('DROP TABLE shares'));

  const answer = await post(server);
  expect(answer.statusCode).toBe(500);
  expect(answer.json()).toEqual({ message: 'The pool failed. Try again later.' });
  expect((await server.inject('/health')).statusCode).toBe(500);
  expect(log.mock.calls[0]).toEqual([
    expect.stringMatching(/^POST \/shares failed: .*no such table/),
  ]);
  expect(JSON.stringify(log.mock.calls)).not.toMatch(/127\.0\.0\.1|IT-BA/);
});

test('/health fails while writes do, and its probe leaves no record', async () => {
  const { server, dataDir } = await startPool();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const run = (sql) => inPoolFile(dataDir, (database) => database.exec(sql));
  run(`CREATE TRIGGER full BEFORE INSERT ON shares BEGIN SELECT raise(FAIL, 'disk is full'); END`);
  expect((await server.inject('/health')).statusCode).toBe(500);
  run('DROP TRIGGER full');
  expect((await server.inject('/health')).statusCode).toBe(200);
  expect(rowsIn(dataDir)).toEqual([]);
});

test('the OpenAPI description covers the routes', async () => {
  const { server } = await startPool();
  const { paths } = (await server.inject('/openapi.json')).json();
  expect(Object.keys(paths)).toEqual(['/shares', '/stats', '/health']);
  expect(paths['/shares'].post.requestBody.content['application/json'].schema).toMatchObject({
    required: Object.keys(RECORD),
    additionalProperties: false,
    properties: {
      olivesKg: { type: 'number', description: expect.stringContaining('1 to 100000') },
    },
  });
  expect(paths['/shares'].post.responses[400].content['application/json'].schema).toMatchObject({
    required: ['message'],
    properties: { field: { type: 'string' } },
  });
  expect(paths['/stats'].get.parameters).toMatchObject([
    { name: 'province', required: true },
    { name: 'season', required: true },
  ]);
});

test('the preview shares the pool’s origin, and only its hashed files are kept', async () => {
  const previewDir = emptyFolder();
  const script = `index-${'0a'.repeat(16)}.js`;
  for (const name of ['index.html', script]) writeFileSync(path.join(previewDir, name), name);
  const { server } = await startPool({}, { previewDir });

  expect(await server.inject('/')).toMatchObject({
    body: 'index.html',
    headers: { 'cache-control': 'no-cache' },
  });
  expect((await server.inject(`/${script}`)).headers['cache-control']).toMatch(/immutable/);
  expect((await server.inject('/missing.js')).statusCode).toBe(404);
  expect((await post(server)).statusCode).toBe(200);
});
