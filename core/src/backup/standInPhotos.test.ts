import { standInPhotos } from '.';

const NAMED = { date: '2024-11-10', millName: 'Village mill', olivesKg: '500' };

describe.each(['millings', 'waitingLoads'])('among the %s', (list) => {
  test.each([
    ['is sound', 'a.jpg', ['a.jpg'], ['a.jpg'], null, undefined, []],
    ['never was', null, [], ['b.jpg'], 'b.jpg', undefined, []],
    ['is on the phone by that name', 'a.jpg', [], ['a.jpg', 'b.jpg'], 'b.jpg', 'a.jpg', []],
    ['was renamed by a restore', 'a.jpg', [], ['b.jpg'], 'b.jpg', 'b.jpg', []],
    ['is gone from the phone too', 'a.jpg', [], [], 'b.jpg', undefined, [NAMED]],
    ['was never on this phone', 'a.jpg', [], ['c.jpg'], null, undefined, [NAMED]],
  ])('a photo that %s', (_case, photoName, sound, files, attached, standIn, withoutPhoto) => {
    const result = standInPhotos(
      { millings: [], waitingLoads: [], [list]: [{ id: 'm', photoName, ...NAMED }] },
      sound.map((name) => ({ name })),
      { files, attached: new Map(attached && [['m', attached]]) },
    );
    expect([result.standIns.get('a.jpg'), result.withoutPhoto]).toEqual([standIn, withoutPhoto]);
  });
});
