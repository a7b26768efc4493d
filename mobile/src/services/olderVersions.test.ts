import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { unzipSync } from 'fflate';

import expected from '../../test/fixtures/version-1/expected.json';
import { everythingIn, phonePath, restoreFrom, servicesOn } from '../../test/household';
import { databasePath } from '../../test/phone';

// The fixtures stand for files that growers hold. A release adds its own and never remakes these.
const fixture = (name) => path.join(__dirname, '../../test/fixtures/version-1', name);

test.each(['backup.zip', 'rezipped-macos-style.zip', 'rezipped-windows-style.zip'])(
  'the version 1 %s restores',
  async (name) => {
    const services = servicesOn();
    await restoreFrom(services, readFileSync(fixture(name)));
    expect(await everythingIn(services)).toMatchObject(expected);
  },
);

test('the version 1 database opens with all its data', async () => {
  mkdirSync(path.dirname(databasePath()), { recursive: true });
  copyFileSync(fixture('olive-yield.db'), databasePath());
  mkdirSync(phonePath('documents', 'receipts'));
  const photos = unzipSync(readFileSync(fixture('backup.zip')), {
    filter: ({ name }) => name.endsWith('.jpg'),
  });
  for (const [name, bytes] of Object.entries(photos)) {
    writeFileSync(phonePath('documents', 'receipts', path.basename(name)), bytes);
  }

  expect(await everythingIn(servicesOn())).toMatchObject(expected);
});
