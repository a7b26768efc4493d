import { readFileSync, truncateSync, writeFileSync } from 'node:fs';

import { Platform } from 'react-native';

import { documentPicker } from '../../../test/fakes/expoDocumentPicker';
import { DOWNLOADS_FOLDER, folderPicker } from '../../../test/fakes/expoFileSystem';
import {
  backUp,
  enterMilling,
  filesIn,
  phonePath,
  pickedCopies,
  restoreFrom,
  servicesOn,
} from '../../../test/household';
import { phone } from '../../../test/phone';
import { deleteAllData } from '../erasureService';

let services, archive;

// Only Android hands over the user's own file.
beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  services = servicesOn();
  await enterMilling(services, 'only');
  archive = Buffer.from(await backUp(services));
});

const failToCopy = (change) => {
  if (change === 'copy') throw new Error('No connection');
};

test('the picked file is never deleted or changed, however the restore ends', async () => {
  const cutShort = archive.subarray(0, 100);
  await restoreFrom(services, archive);
  await restoreFrom(services, archive, { mayRestore: async () => false });
  await expect(restoreFrom(services, cutShort)).rejects.toMatchObject({ fault: 'incomplete' });
  phone.beforeFileChange = failToCopy;
  await expect(restoreFrom(services, archive)).rejects.toMatchObject({ fault: 'notCopied' });
  expect(pickedCopies()).toEqual([]);
  await deleteAllData(services);

  const kept = filesIn(DOWNLOADS_FOLDER).map((name) =>
    readFileSync(phonePath(DOWNLOADS_FOLDER, name)),
  );
  expect(kept.sort(Buffer.compare)).toEqual([cutShort, archive, archive, archive]);
});

test('a file past the limit is refused before it is copied', async () => {
  const film = (path) => {
    writeFileSync(path, '');
    truncateSync(path, 2 ** 31);
  };
  phone.beforeFileChange = failToCopy;
  await expect(restoreFrom(services, film)).rejects.toMatchObject({ fault: 'tooLarge' });
});

test('a slow copy reports how far it has got', async () => {
  const fractions = [];
  phone.delay = async (call) => {
    if (call !== 'copy') return;
    truncateSync(phonePath('cache', 'DocumentPicker', pickedCopies()[0]), archive.length >> 1);
    while (fractions.length < 2) await new Promise((resume) => setTimeout(resume, 20));
  };
  await restoreFrom(services, archive, { onCopying: (fraction) => fractions.push(fraction) });
  expect(fractions).toEqual([0, expect.closeTo(0.5)]);
});

test('a provider that states no size and hands out a pipe still gives the whole file', async () => {
  documentPicker.statesSize = false;
  folderPicker.isCloud = true;
  expect(await restoreFrom(services, archive)).toMatchObject({ counts: { millings: 1 } });
});
