import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createHttpPool } from '../../mobile/src/services/platform/httpPool';
import { afterThisTest, emptyFolder, inPoolFile, RECORD, rowsIn, startPool } from './support';

function run(variables = {}, args = ['--pool-only']) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/server.ts', ...args], {
    cwd: path.join(__dirname, '..'),
    env: { PORT: '0', DATA_DIR: emptyFolder(), ...variables },
  });
  const printed = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (printed.stdout += chunk));
  child.stderr.on('data', (chunk) => (printed.stderr += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code, ...printed }));
  afterThisTest(() => child.kill('SIGKILL') && ended);
  return { child, ended };
}

async function listening(variables) {
  const { child, ended } = run(variables);
  const [line] = await Promise.race([
    once(child.stdout, 'data'),
    ended.then(({ stderr }) => [stderr]),
  ]);
  expect(String(line)).toMatch(/^Olive Yield is at http:\/\/127\.0\.0\.1:\d+\n$/);
  const origin = /http\S+/.exec(line)[0];
  return { child, ended, origin, pool: createHttpPool(origin) };
}

async function expectOneLineFailure({ ended }, cause) {
  const { code, stdout, stderr } = await ended;
  expect({ code, stdout }).toEqual({ code: 1, stdout: '' });
  expect(stderr).toMatch(/^olive-yield: .+\n$/);
  expect(stderr).toMatch(cause);
}

test('--help names every setting', async () => {
  const { code, stdout } = await run({}, ['--help']).ended;
  expect(code).toBe(0);
  expect(stdout).toMatch(
    /--pool-only.*PORT.*HOST.*DATA_DIR.*SHARES_PER_MINUTE.*RECORDS_PER_DAY.*TRUST_PROXY/s,
  );
});

test.each(['SIGTERM', 'SIGINT'])(
  '%s leaves one whole file, and no log of requests',
  async (signal) => {
    const DATA_DIR = path.join(emptyFolder(), 'not', 'there', 'yet');
    const { child, ended, origin, pool } = await listening({ DATA_DIR });
    const { id } = await pool.share(RECORD);
    await expect(pool.stats('nowhere', '2024/25')).rejects.toThrow('province');
    expect((await fetch(origin)).status).toBe(404);

    child.kill(signal);
    expect(await ended).toEqual({ code: 0, stdout: `Olive Yield is at ${origin}\n`, stderr: '' });
    expect(readdirSync(DATA_DIR)).toEqual(['pool.sqlite']);
    expect(rowsIn(DATA_DIR)).toMatchObject([{ id }]);
  },
);

test('being killed under load loses no acknowledged share, and retries count once', async () => {
  const [SENDERS, EACH, KILL_AFTER] = [8, 40, 120];
  const variables = { DATA_DIR: emptyFolder(), SHARES_PER_MINUTE: '1000', RECORDS_PER_DAY: '1000' };
  const sendAll = (send) =>
    Promise.allSettled(
      Array.from({ length: SENDERS }, async (_, sender) => {
        for (let turn = 0; turn < EACH; turn++) await send(500 + sender * EACH + turn);
      }),
    );

  const first = await listening(variables);
  const acknowledged = [];
  await sendAll(async (olivesKg) => {
    const { id } = await first.pool.share({ ...RECORD, olivesKg });
    if (acknowledged.push([olivesKg, id]) === KILL_AFTER) first.child.kill('SIGKILL');
  });
  expect(acknowledged.length).toBeGreaterThanOrEqual(KILL_AFTER);
  expect(acknowledged.length).toBeLessThan(SENDERS * EACH);
  await first.ended;

  const second = await listening(variables);
  const stored = rowsIn(variables.DATA_DIR).map((row) => [row.olives_kg, row.id]);
  expect(stored).toEqual(expect.arrayContaining(acknowledged));
  await sendAll((olivesKg) => second.pool.share({ ...RECORD, olivesKg }));
  expect((await second.pool.stats('IT-BA', '2024/25')).count).toBe(SENDERS * EACH);
});

describe('it stops with one line', () => {
  test('for bad settings', () =>
    expectOneLineFailure(
      run({ PORT: 'http', HOST: '', SHARES_PER_MINUTE: '0', TRUST_PROXY: 'true' }),
      /PORT must be a whole number from 0 to 65535, but is "http"; HOST must not be empty.*; SHARES_PER_MINUTE must.*; TRUST_PROXY must be IP addresses/,
    ));

  test('for an unknown option', () => expectOneLineFailure(run({}, ['--pol']), "'--pol'"));

  test('for a preview that is not built', () =>
    expectOneLineFailure(run({}, []), 'no web preview'));

  test('for a busy port', async () => {
    const PORT = new URL((await startPool()).origin).port;
    await expectOneLineFailure(run({ PORT }), new RegExp(`PORT=${PORT}: .*already in use`));
  });

  test.each([
    [
      'a newer release wrote it',
      (folder) => inPoolFile(folder, (database) => database.pragma('user_version = 99')),
    ],
    [
      'file is not a database',
      (folder) => writeFileSync(path.join(folder, 'pool.sqlite'), 'olives'.repeat(100)),
    ],
  ])('and leaves the file alone, if %s', async (cause, prepare) => {
    const DATA_DIR = emptyFolder();
    prepare(DATA_DIR);
    const content = () => readFileSync(path.join(DATA_DIR, 'pool.sqlite'), 'latin1');
    const before = content();
    await expectOneLineFailure(run({ DATA_DIR }), `pool.sqlite: ${cause}`);
    expect(content()).toBe(before);
  });
});
