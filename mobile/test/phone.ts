import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const factorySettings = () => ({
  /** The app's sandbox, as a real folder. */
  folder: '',
  locales: [{ languageCode: 'en', currencyCode: 'EUR' }],
  /** Sees each SQL text before it runs; throw from it to make the statement fail. */
  beforeSql: (_sql: string) => {},
  /** Sees each change to a file before it is made; throw from it to make the change fail. */
  beforeFileChange: (_change: string, _path: string) => {},
  /** Awaited before a native call that can be slow: a query, a copy, or decoding a photo. */
  delay: async (_call: string) => {},
  /** Until when, on iOS, a picker is still closing, so that nothing else can be presented. */
  sheetClosesAt: 0,
  /** Awaited before the database opens. */
  beforeOpen: async () => {},
});

/** The state of the phone under test, which the native fakes read and tests may change. */
export const phone = factorySettings();

const onKill = new Set<() => void>();
const onWipe = new Set<() => void>();

/** For a fake's state that lasts only as long as the app's process. */
export const whenAppIsKilled = (release: () => void) => void onKill.add(release);

/** For a fake's state that lasts until the app is installed afresh. */
export const whenPhoneIsWiped = (reset: () => void) => void onWipe.add(reset);

let kills = 0;

/** Waits as `phone.delay` says. If the app is killed meanwhile, the call never returns. */
export async function nativeDelay(call: string) {
  const killsBefore = kills;
  await phone.delay(call);
  if (kills !== killsBefore) await new Promise(() => {});
}

/** iOS answers a picker's call as its sheet starts to close. */
export function closeSheet() {
  if ('clock' in setTimeout) phone.sheetClosesAt = Date.now() + 500;
}

export function killApp() {
  kills++;
  onKill.forEach((release) => release());
}

export function wipePhone() {
  killApp();
  if (phone.folder) rmSync(phone.folder, { recursive: true, force: true });
  onWipe.forEach((reset) => reset());
  Object.assign(phone, factorySettings());
}

export function freshInstall() {
  wipePhone();
  phone.folder = mkdtempSync(path.join(tmpdir(), 'olive-phone-'));
}

export const databasePath = (name = 'olive-yield.db') =>
  path.join(phone.folder, 'documents', 'SQLite', name);
