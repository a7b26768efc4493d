import type { App } from './test';

/** Tapping the current tab again goes back to its first screen. */
export const openTab = (app: App, name: string) => app.tap(`tab-${name}`, `tab-${name}`);

export async function choose(app: App, fieldTestId: string, label: string | RegExp) {
  await app.tap(fieldTestId);
  await app.get('prompt').getByRole('radio').filter({ hasText: label }).click();
  await app.get('prompt').waitFor({ state: 'hidden' });
}

export async function save(app: App) {
  await app.tap('save');
  await app.get('save').waitFor({ state: 'hidden' });
}

export async function addMilling(app: App, { unit = 'kg', into = '', ...texts }) {
  await openTab(app, 'Diary');
  await app.tap('add-milling', `unit-${unit}`);
  await app.fill(texts);
  if (into) await choose(app, 'destination', into);
  await save(app);
}

export async function addContainer(app: App, { type = 'drum', ...texts }) {
  await openTab(app, 'Cellar');
  await app.tap('add-container', `type-${type}`);
  await app.fill(texts);
  await save(app);
}

export async function pickProvince(app: App, search: string, key: string) {
  await app.fill({ search });
  await app.tap(`choice-${key}`);
}

/** Not before the icons' font has arrived, which a phone has built in. */
export async function goOffline({ page }: App) {
  await page.waitForFunction(() => [...document.fonts].some(({ status }) => status === 'loaded'));
  await page.context().setOffline(true);
}

/** Other growers' shares, through the real API. */
export async function seedPool({ page }: App, province: string, yields: number[]) {
  for (const oilKg of yields) {
    const data = { province, date: '2024-11-01', season: '2024/25', olivesKg: 100, oilKg };
    await page.request.post('/shares', { data, failOnStatusCode: true });
  }
}

/** Attaches a large JPEG of a receipt, with a location in its Exif block. */
export async function attachReceipt(app: App) {
  await chooseReceipt(app);
  await app.get('open-photo').waitFor();
}

/** The same, without waiting for it. A PNG has no ground behind its text. */
export async function chooseReceipt(app: App, mimeType = 'image/jpeg') {
  const dataUrl = await app.page.evaluate((type) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 4000 });
    const pen = canvas.getContext('2d')!;
    pen.fillStyle = '#f3efe2';
    if (type === 'image/jpeg') pen.fillRect(0, 0, canvas.width, canvas.height);
    Object.assign(pen, { fillStyle: '#222', font: '160px monospace' });
    ['OLIVE  500 kg', 'OLIO    80 kg'].forEach((line, row) =>
      pen.fillText(line, 900, 1800 + row * 300),
    );
    return canvas.toDataURL(type);
  }, mimeType);
  const picture = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  const exif = Buffer.from('Exif\0\0II*\0\x08\0\0\0\0\0\0\0\0\0GPS 41.1N 16.9E');
  const header = Buffer.from([0xff, 0xe1, 0, exif.length + 2]);
  const buffer =
    mimeType === 'image/jpeg'
      ? Buffer.concat([picture.subarray(0, 2), header, exif, picture.subarray(2)])
      : picture;

  const choosing = app.page.waitForEvent('filechooser');
  await app.tap('photo-gallery');
  await (await choosing).setFiles({ name: 'receipt', mimeType, buffer });
}

/** The bytes of the stored photo on the milling screen that is open. */
export async function shownPhoto(app: App) {
  const bytes = await app
    .get('open-photo')
    .locator('img')
    .evaluate(async ({ src }: HTMLImageElement) => [
      ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
    ]);
  return Buffer.from(bytes);
}

export async function download(app: App, row: string) {
  await openTab(app, 'Settings');
  const downloading = app.page.waitForEvent('download');
  await app.tap(row);
  const file = await downloading;
  await app.get('data-outcome').waitFor();
  return { name: file.suggestedFilename(), path: await file.path() };
}

export async function upload(app: App, buffer: Buffer) {
  await openTab(app, 'Settings');
  const choosing = app.page.waitForEvent('filechooser');
  await app.tap('restore');
  await (await choosing).setFiles({ name: 'renamed', mimeType: 'text/plain', buffer });
}

export async function deleteAllData(app: App) {
  await app.tap('delete-all', 'safeguard', 'confirm');
  await app.get('data-outcome').getByText('All data was deleted.').waitFor();
}

export async function weigh(app: App, ...weights: string[]) {
  for (const weight of weights) await app.page.keyboard.type(`${weight}\n`, { delay: 20 });
}
