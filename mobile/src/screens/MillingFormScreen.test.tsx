import { existsSync, readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';
import fc from 'fast-check';

import {
  comeBack,
  crash,
  fill,
  isShown,
  launch,
  restart,
  tap,
  typedIn,
  wait,
} from '../../test/app';
import { camera } from '../../test/fakes/expoImagePicker';
import { phonePath } from '../../test/household';
import { openTab, startMilling, tapAll } from '../../test/journeys';
import { databasePath, freshInstall, phone } from '../../test/phone';

test('a changed form is kept whenever the app is left, and an unchanged one is not', async () => {
  await launch();
  await startMilling({});
  await restart();
  expect(isShown('calculator')).toBe(true);
  await startMilling({ olives: '500', notes: 'Picked in the rain' });
  await restart();
  expect(typedIn('notes')).toBe('Picked in the rain');
});

function storedMilling() {
  const file = new Sqlite(databasePath(), { readonly: true });
  const rows = file.prepare('select notes, photoName from millings').all();
  file.close();
  return rows.map(({ notes, photoName }) => {
    const photo = photoName && phonePath('documents', 'receipts', photoName);
    return {
      notes,
      photo:
        photo && existsSync(photo) ? JSON.parse(readFileSync(photo, 'utf8')).pixels : photoName,
    };
  });
}

test.each([1, 2, 3, 4])(
  'in random order %i of photo, save, back, delete and restart, nothing saved is lost or overwritten',
  async (seed) => {
    const actions = fc.constantFrom(
      'type',
      'photo',
      'photo',
      'save',
      'save',
      'back',
      'delete',
      'away',
      'restart',
      'crash',
      'crashSaving',
    );
    const steps = fc.sample(fc.tuple(actions, fc.constantFrom(0, 300, 900, 2500)), {
      seed,
      numRuns: 40,
      unbiased: true,
    });
    freshInstall();
    await launch();
    const slowly = (ms) => new Promise((resume) => setTimeout(resume, ms));
    phone.delay = (call) => slowly({ photo: 700, copy: 200, sql: 4 }[call]);
    const settle = () => wait(3000);
    /** What the diary has to hold, and what the open form has to save. */
    let saved = [];
    let form = null;
    let saves = 0;

    async function openForm() {
      if (form) return;
      if (saved.length === 0) {
        await startMilling({ olives: '500', oil: '80' });
      } else {
        await openTab('Diary');
        await tapAll('season-2024/25', 'milling-row', 'edit');
      }
      form = saved[0] ?? { notes: '', photo: null };
    }

    /** A reopened form holds what it shows. A photo that was still being prepared is not yet part of it. */
    async function reopen(how) {
      await how();
      await settle();
      if (!isShown('milling-form')) return (form = null);
      expect(form).not.toBeNull();
      const [image] =
        screen.queryByTestId('open-photo')?.findAll((node) => node.props.source?.uri) ?? [];
      const photo = image
        ? JSON.parse(readFileSync(new URL(image.props.source.uri).pathname, 'utf8')).pixels
        : null;
      form = { notes: typedIn('notes'), photo };
    }

    for (const [turn, [action, pause]] of steps.entries()) {
      if (['type', 'photo', 'save', 'crashSaving'].includes(action)) await openForm();
      if (action === 'type') {
        form = { ...form, notes: `note ${turn}` };
        await fill({ notes: form.notes });
      } else if (action === 'photo' && !isShown('photo-working')) {
        form = { ...form, photo: (camera.picture.pixels = `photo ${turn}`) };
        await tap('photo-gallery');
      } else if (action === 'save') {
        await tap('save');
        await settle();
        [saved, form] = [[form], null];
        saves++;
      } else if (action === 'crashSaving') {
        const attempt = form;
        await tap('save');
        await wait(pause / 10);
        await reopen(crash);
        expect([saved, [attempt]]).toContainEqual(storedMilling());
        saved = storedMilling();
      } else if (action === 'back' && form) {
        await tap('back');
        if (isShown('prompt')) await tap('confirm');
        form = null;
      } else if (action === 'delete' && !form && saved.length > 0) {
        await openTab('Diary');
        await tapAll('season-2024/25', 'milling-row', 'delete', 'confirm');
        await settle();
        saved = [];
      } else if (action === 'away') {
        await comeBack();
      } else if (action === 'restart') {
        const before = form;
        const wasWorking = isShown('photo-working');
        await reopen(async () => {
          await comeBack();
          await restart();
        });
        if (before && !wasWorking && JSON.stringify(before) !== JSON.stringify(saved[0]))
          expect(form).toEqual(before);
      } else if (action === 'crash') {
        await reopen(crash);
      }
      await wait(pause);
      expect(storedMilling()).toEqual(saved);
    }
    expect(saves).toBeGreaterThan(2);
  },
);
