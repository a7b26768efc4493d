import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { fireEventAsync, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { isShown, launch, remount, restart, tap, textOf, typedIn, wait } from '../../test/app';
import { camera } from '../../test/fakes/expoImagePicker';
import { openTab, startMilling, tapAll } from '../../test/journeys';
import { phone } from '../../test/phone';

const filesIn = (...folder) => {
  const full = path.join(phone.folder, ...folder);
  return existsSync(full) ? readdirSync(full).map((name) => path.join(full, name)) : [];
};
const picturesIn = (...folder) =>
  filesIn(...folder).map((file) => JSON.parse(readFileSync(file, 'utf8')));
const cachedPictures = () =>
  ['ImagePicker', 'ImageManipulator'].flatMap((name) => picturesIn('cache', name));
const storedPixels = () => picturesIn('documents', 'receipts').map(({ pixels }) => pixels);

async function saveWithPhoto(source = 'camera') {
  await tap(`photo-${source}`);
  await tap('save');
}

beforeEach(async () => {
  await launch();
  await startMilling({ olives: '500', oil: '80', millName: 'Village mill' });
});

test.each([
  ['camera', [3000, 4000], [1500, 2000]],
  ['gallery', [800, 600], [800, 600]],
])(
  'a %s photo of %j is stored as a JPEG of %j, without its location',
  async (source, taken, kept) => {
    Object.assign(camera.picture, { width: taken[0], height: taken[1] });
    await saveWithPhoto(source);
    expect(picturesIn('documents', 'receipts')).toEqual([
      { format: 'jpeg', width: kept[0], height: kept[1], pixels: 'receipt' },
    ]);
    expect(cachedPictures()).toEqual([]);

    await tap('milling-row');
    await tap('open-photo');
    expect(screen.getByTestId('receipt-photo').props.source[0].uri).toContain(
      '/documents/receipts/',
    );
  },
);

test('with the camera denied, the field says so and the milling still saves', async () => {
  camera.userAllows = false;
  await tap('photo-camera');
  expect(textOf('photo-denied')).toContain('Permission needed');
  await tap('open-settings');
  expect(openSettings).toHaveBeenCalled();
  await tap('save');
  expect(isShown('milling-row')).toBe(true);
});

test('a refusal of storage, on an old Android, also reads as permission needed', async () => {
  camera.userAllowsStorage = false;
  await tap('photo-camera');
  expect(textOf('photo-denied')).toContain('Permission needed');
});

test('the form survives iOS closing the app when the camera is allowed, but not its own saving', async () => {
  camera.userAllows = false;
  await tap('photo-camera');
  await restart();
  expect(typedIn('millName')).toBe('Village mill');
  await tap('photo-camera');
  await tap('save');
  await restart();
  expect(isShown('calculator')).toBe(true);
});

test('when Android destroys only the activity, the stuck picker is rebuilt and the form kept', async () => {
  const reload = (globalThis.expo.reloadAppAsync = jest.fn(async () => {}));
  camera.closesTheApp = true;
  await tap('photo-camera');
  camera.pendingResult = null;
  await remount();
  expect(reload).toHaveBeenCalledTimes(1);

  await restart();
  await tap('save');
  expect([textOf('milling-row'), reload.mock.calls.length]).toEqual([
    expect.stringContaining('Village mill'),
    1,
  ]);
});

test('the old photo goes only once its replacement is committed, and with its milling', async () => {
  await saveWithPhoto();
  await tap('milling-row');
  await tap('edit');
  camera.picture.pixels = 'sharper';
  phone.beforeSql = (sql) => {
    if (sql === 'commit') throw new Error('disk I/O error');
  };
  await saveWithPhoto();
  expect(storedPixels()).toEqual(['receipt']);

  phone.beforeSql = () => {};
  await tap('save');
  expect(storedPixels()).toEqual(['sharper']);
  await tap('milling-row');
  await tap('delete');
  await tap('confirm');
  expect(storedPixels()).toEqual([]);
});

test('a photo that could not be deleted goes at the next launch', async () => {
  await saveWithPhoto();
  await tap('milling-row');
  phone.beforeFileChange = () => {
    throw new Error('busy');
  };
  await tap('delete');
  await tap('confirm');
  expect(storedPixels()).toEqual(['receipt']);
  phone.beforeFileChange = () => {};
  await restart();
  expect(storedPixels()).toEqual([]);
});

test('the form and its photo survive Android closing the app behind the camera', async () => {
  camera.closesTheApp = true;
  await tap('photo-camera');
  await restart();
  expect([typedIn('olives'), typedIn('millName')]).toEqual(['500', 'Village mill']);
  await tap('save');
  expect(storedPixels()).toEqual(['receipt']);
  expect(isShown('milling-row')).toBe(true);

  await restart();
  expect(isShown('calculator')).toBe(true);
});

test('a photo that was never saved goes at the next launch', async () => {
  await tap('photo-camera');
  await restart();
  expect([isShown('open-photo'), cachedPictures().length]).toEqual([true, 1]);
  await tapAll('back', 'confirm');
  await restart();
  expect([isShown('calculator'), cachedPictures()]).toEqual([true, []]);
});

test('a reopened form whose photo the system has cleared says so, and still saves', async () => {
  await tap('photo-camera');
  rmSync(filesIn('cache', 'ImageManipulator')[0]);
  await restart();
  expect([isShown('photo-failed'), isShown('open-photo')]).toEqual([true, false]);
  await tap('save');
  expect(isShown('milling-row')).toBe(true);
});

describe('Save tapped while the photo is being prepared', () => {
  beforeEach(async () => {
    phone.delay = async (call) =>
      call === 'photo' && new Promise((resume) => setTimeout(resume, 1000));
  });

  test('waits for it, and leaves no form behind', async () => {
    await tapAll('photo-gallery', 'save');
    expect(textOf('photo-working')).toBe('Preparing the photo…');
    await wait(2500);
    expect([isShown('milling-row'), storedPixels()]).toEqual([true, ['receipt']]);
    await restart();
    expect(isShown('calculator')).toBe(true);
  });

  test('saves nothing if it cannot be read, and says so', async () => {
    await tapAll('photo-gallery', 'save');
    rmSync(filesIn('cache', 'ImagePicker')[0]);
    await wait(2500);
    expect([isShown('milling-form'), isShown('photo-failed')]).toEqual([true, true]);
  });
});

test('a picture that may be transparent is never a JPEG on Android, which would blacken it', async () => {
  camera.picture.mimeType = 'image/png';
  await saveWithPhoto('gallery');
  expect(picturesIn('documents', 'receipts')).toMatchObject([
    { format: Platform.OS === 'android' ? 'png' : 'jpeg' },
  ]);
});

test('the receipt zooms with plain buttons, inside a window that pans both ways', async () => {
  await tapAll('photo-camera', 'open-photo');
  await fireEventAsync(screen.getByTestId('receipt-window'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 500 } },
  });
  expect(screen.getByTestId('zoom-out')).toBeDisabled();
  await tapAll('zoom-in', 'zoom-in', 'zoom-in', 'zoom-out');
  expect(screen.getByTestId('receipt-photo')).toHaveStyle({ width: 1080, height: 1500 });
  expect(
    ['x', 'y'].map((axis) => screen.getByTestId(`receipt-pan-${axis}`).props.horizontal),
  ).toEqual([true, false]);
});

test('a photo file that has gone is reported, and the milling stays whole', async () => {
  await saveWithPhoto();
  rmSync(filesIn('documents', 'receipts')[0]);
  await openTab('Diary');
  await tap('season-2024/25');
  await tap('milling-row');
  expect(isShown('photo-missing')).toBe(true);
  expect(textOf('result-yieldPercent')).toBe('16.0%');
});
