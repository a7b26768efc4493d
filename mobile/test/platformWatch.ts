import path from 'node:path';

import { Platform } from 'react-native';

import BOTH_PHONES from './bothPhones';

const MOBILE = path.dirname(__dirname);

/** Every launch reaches these, so the acceptance checks do. */
const AT_EVERY_LAUNCH = ['src/services/platform/cacheFolders.ts', 'test/fakes/notifeeNative.ts'];

/** The file that called `callee`. Reading a formatted stack would be far too slow. */
function callerOf(callee): string {
  const { prepareStackTrace } = Error;
  Error.prepareStackTrace = (_error, [caller]) => caller?.getFileName() ?? '';
  const trace = { stack: '' };
  Error.captureStackTrace(trace, callee);
  const file = trace.stack;
  Error.prepareStackTrace = prepareStackTrace;
  return file;
}

/** Fails a test that runs as one phone only, and would go another way on the other. */
export function watchPlatformBranches() {
  const testFile = path.relative(MOBILE, expect.getState().testPath);
  if (BOTH_PHONES.includes(testFile)) return;

  const reached = new Set<string>();
  for (const key of ['OS', 'select']) {
    const value = Platform[key];
    const get = () => (reached.add(callerOf(get)), value);
    Object.defineProperty(Platform, key, { get });
  }
  beforeEach(() => reached.clear());
  afterEach(() => {
    const reasons = [...reached]
      .filter((file) => file.startsWith(MOBILE) && !file.includes('node_modules'))
      .map((file) => path.relative(MOBILE, file))
      .filter((file) => !AT_EVERY_LAUNCH.includes(file));
    if (/\bacceptance \d/.test(expect.getState().currentTestName)) reasons.push('acceptance');
    if (reasons.length > 0)
      throw new Error(`Add '${testFile}' to mobile/test/bothPhones.js, for: ${reasons.join(', ')}`);
  });
}
