import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { PoolRefusal } from '@olive/core/pool';

import { createHttpPool } from '../../mobile/src/services/platform/httpPool';
import { afterThisTest, RECORD, rowsIn, startPool } from './support';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const fakeOnlyTimeouts = () =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'] });

/** A link to the real server that records each request, and lets `mishap` spoil the first. */
async function unreliableLink(mishap?) {
  const { server, dataDir } = await startPool();
  const requests = [];
  const link = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const body = await text(request);
    requests.push({ method, url, headers, body });
    const deliver = () => server.inject({ method, url, headers, body });
    if (mishap && requests.length === 1) {
      await mishap(response, deliver);
      link.emit('spoiled', response);
    } else {
      const answer = await deliver();
      response.writeHead(answer.statusCode, { 'set-cookie': 'visitor=1' }).end(answer.body);
    }
  });
  await once(link.listen(0, '127.0.0.1'), 'listening');
  afterThisTest(() => link.close().closeAllConnections());
  const pool = createHttpPool(`http://127.0.0.1:${link.address().port}/`);
  return { pool, link, requests, stored: () => rowsIn(dataDir) };
}

async function expectRetryToLeaveOneRecord({ pool, stored }) {
  const { id } = await pool.share(RECORD);
  expect(stored().map((row) => row.id)).toEqual([id]);
}

describe('what leaves the phone', () => {
  test('is the five values, with no cookie and no identifier', async () => {
    const { pool, requests } = await unreliableLink();
    await pool.stats('IT-BA', '2024/25');
    await pool.share({ ...RECORD, id: 'milling-1', millName: 'Frantoio' });

    const everyRequest = {
      host: expect.stringMatching(/^127\.0\.0\.1:\d+$/),
      connection: 'keep-alive',
      accept: 'application/json, text/plain, */*',
      'accept-encoding': expect.stringMatching(/^[a-z, ]+$/),
      'accept-language': '*',
      'sec-fetch-mode': 'cors',
      'user-agent': expect.stringMatching(/^axios\/[\d.]+$/),
    };
    const body = JSON.stringify(RECORD);
    const ofBody = { 'content-type': 'application/json', 'content-length': String(body.length) };
    expect(requests).toEqual([
      {
        method: 'GET',
        url: '/stats?province=IT-BA&season=2024%2F25',
        headers: everyRequest,
        body: '',
      },
      { method: 'POST', url: '/shares', headers: { ...everyRequest, ...ofBody }, body },
    ]);
  });

  // Node keeps no cookies, so the test above cannot tell. Phones and browsers go by this option.
  test('is sent with credentials omitted', async () => {
    const { pool } = await unreliableLink();
    const sent = jest.spyOn(globalThis, 'fetch');
    await pool.share(RECORD);
    await pool.stats('IT-BA', '2024/25');
    expect(sent.mock.calls.map(([, options]) => options.credentials)).toEqual(['omit', 'omit']);
  });
});

describe('a share that goes wrong', () => {
  const answers =
    (status, body = '', headers = {}) =>
    (response) =>
      response.writeHead(status, headers).end(body);
  const resets = (response) => response.socket.resetAndDestroy();
  const storesThen = (mishap) => async (response, deliver) => {
    await deliver();
    mishap(response);
  };

  test.each([
    ['a reset', resets, 0],
    ['a 500', answers(500), 0],
    ['a 503', answers(503, '{"message":"Too many shares"}'), 0],
    ['a 200 from a Wi-Fi sign-in page', answers(200, '<html>Sign in</html>'), 0],
    ['a 200 without an id', answers(200, '{}'), 0],
    ['a 200 with an empty id', answers(200, '{"id":""}'), 0],
    ['a redirect', answers(302, '', { location: '/sign-in' }), 0],
    ['being stored, then a reset', storesThen(resets), 1],
    ['being stored, then a 502', storesThen(answers(502)), 1],
    ['being stored, then half an answer', storesThen(answers(200, '{"id":"4')), 1],
  ])('by %s is no refusal, and a retry leaves one record', async (_name, mishap, storedSoFar) => {
    const link = await unreliableLink(mishap);
    await expect(link.pool.share(RECORD)).rejects.not.toBeInstanceOf(PoolRefusal);
    expect(link.stored()).toHaveLength(storedSoFar);
    await expectRetryToLeaveOneRecord(link);
  });

  test.each([
    [answers(400, '{"message":"date must be a real day"}'), 'date must be a real day'],
    [answers(404, '<html>Not found</html>'), 'The pool answered 404'],
  ])('by a 4xx is a refusal, and a retry leaves one record (%#)', async (mishap, cause) => {
    const link = await unreliableLink(mishap);
    const error = await link.pool.share(RECORD).catch((thrown) => thrown);
    expect(error).toBeInstanceOf(PoolRefusal);
    expect(error.message).toBe(cause);
    await expectRetryToLeaveOneRecord(link);
  });

  test.each([
    ['silence', () => {}],
    ['being stored, then an answer that stalls', storesThen((response) => response.write('{"id'))],
  ])('by %s is dropped after 10 seconds, and a retry leaves one record', async (_name, mishap) => {
    const link = await unreliableLink(mishap);
    fakeOnlyTimeouts();
    const failed = jest.fn();
    const call = link.pool.share(RECORD).catch(failed);
    const [response] = await once(link.link, 'spoiled');
    const hungUp = once(response, 'close');

    await jest.advanceTimersByTimeAsync(9999);
    expect(failed).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    await Promise.all([call, hungUp]);
    expect(failed).toHaveBeenCalledWith(new Error('The pool did not answer within 10 seconds'));
    expect(failed).not.toHaveBeenCalledWith(expect.any(PoolRefusal));

    jest.useRealTimers();
    await expectRetryToLeaveOneRecord(link);
  });
});

test('the deadline holds where reading a body ignores the abort, as on Android', async () => {
  const { pool } = await unreliableLink();
  const stuck = Object.assign(new Response(), { text: () => new Promise(() => {}) });
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(stuck);
  fakeOnlyTimeouts();
  const failure = pool.stats('IT-BA', '2024/25').catch((thrown) => thrown.message);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await failure).toBe('The pool did not answer within 10 seconds');
});

test('statistics in another shape are an error, but no refusal', async () => {
  const { pool } = await unreliableLink((response) => response.end('{"count":12}'));
  await expect(pool.stats('IT-BA', '2024/25')).rejects.not.toBeInstanceOf(PoolRefusal);
});
