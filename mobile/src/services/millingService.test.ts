import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { readDraft } from '@olive/core/calculator';

import { draftOf, EURO } from '../../../core/test/sharedCases';
import { cacheUri } from '../../test/fakes/expoFileSystem';
import { createServices } from './createServices';
import { loadMilling } from './diaryService';
import { saveMilling } from './millingService';
import { photoUri } from './platform/photoFiles';

const { entry } = readDraft(draftOf({ olives: '500', oil: '80' }), 'en', EURO);
const DETAILS = {
  id: 'one',
  date: '2024-11-10',
  millName: '',
  notes: '',
  currency: 'EUR',
  containerId: null,
  shareProvince: null,
};

test('a form opened before a restore renamed its photo keeps the photo when saved', async () => {
  const services = createServices();
  const storedName = async () => (await loadMilling(services, 'one')).milling.photoName;
  const freshUri = cacheUri('ImageManipulator', 'taken.jpg');
  writeFileSync(fileURLToPath(freshUri), 'pixels');
  await saveMilling(services, { ...DETAILS, photo: { freshUri } }, entry);
  const name = await storedName();

  await saveMilling(services, { ...DETAILS, photo: { storedName: 'as-it-was.jpg' } }, entry);

  expect(await storedName()).toBe(name);
  expect(await photoUri(name)).toContain(name);
});
