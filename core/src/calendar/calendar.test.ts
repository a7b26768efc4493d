import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { dayProblem, isSeasonId, seasonOf } from '.';

test.each([
  ['2024-11-10', '2024/25'],
  ['2025-08-31', '2024/25'],
  ['2025-09-01', '2025/26'],
  ['2000-01-01', '1999/00'],
])('%s is in season %s', (day, season) => {
  expect(seasonOf(day)).toBe(season);
  expect(isSeasonId(season)).toBe(true);
});

test.each([
  ['2025-01-15', null],
  ['2024-02-29', null],
  ['2025-01-16', 'future'],
  ['2023-02-29', 'notADay'],
  ['0024-11-10', 'notADay'],
  ['', 'notADay'],
])('on 15 January 2025, the day %j has the problem %s', (day, problem) => {
  expect(dayProblem(day, '2025-01-15')).toBe(problem);
});

describe('in a process of its own, because a time zone is fixed at the start of one', () => {
  const contents = `
    import { dayAfter, dayOf, momentOn, seasonOf, timeOf } from '../calendar';
    import { plannedReminders } from '../cellar';

    const container = { rackIntervalDays: 30, markedRackedOn: null, rackedIntoOn: null };
    const reminder = (filledSince) => {
      const [{ at }] = plannedReminders([{ ...container, filledSince }], '09:00', momentOn(filledSince));
      return dayOf(at) + ' ' + timeOf(at);
    };
    console.log(JSON.stringify({
      seasons: [new Date(2024, 7, 31, 23, 59), new Date(2024, 8, 1, 0, 1)].map((at) => seasonOf(dayOf(at))),
      nextDays: ['2024-03-30', '2024-09-07', '2024-10-26', '2024-10-27'].map((day) => dayAfter(day, 1)),
      reminders: ['2024-03-15', '2024-08-20', '2024-10-15'].map(reminder),
    }));`;
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: path.dirname(expect.getState().testPath) },
    bundle: true,
    write: false,
  });

  // Santiago's clocks skip midnight itself, on 8 September 2024.
  test.each([
    'Europe/Rome',
    'Europe/Lisbon',
    'Europe/Athens',
    'Europe/Istanbul',
    'Atlantic/Azores',
    'America/Santiago',
    'Pacific/Auckland',
  ])('days stay local in %s, across its clock changes', (TZ) => {
    const printed = execFileSync(process.execPath, { input: outputFiles[0].text, env: { TZ } });
    expect(JSON.parse(String(printed))).toEqual({
      seasons: ['2023/24', '2024/25'],
      nextDays: ['2024-03-31', '2024-09-08', '2024-10-27', '2024-10-28'],
      reminders: ['2024-04-14 09:00', '2024-09-19 09:00', '2024-11-14 09:00'],
    });
  });
});
