import { deleteLoosePhotos, insertLoosePhotos, selectLoosePhotos } from './database/loosePhotoRows';
import { removePhoto } from './platform/photoFiles';
import type { Services } from './services';

export const freshPhotoNames = ({ newId }: Services, count: number) =>
  Array.from({ length: count }, () => `${newId()}.jpg`);

/** Fresh file names, noted as loose until a committed record refers to them. */
export type ReserveNames = (count: number) => Promise<string[]>;

/**
 * Runs work that reads, adds or drops photos, one piece at a time, and then deletes the loose
 * files: new ones if the work failed, old ones if it committed. A kill only defers that.
 */
export function withPhotos<Result>(
  services: Services,
  work: (reserveNames: ReserveNames) => Promise<Result>,
): Promise<Result> {
  const reserveNames: ReserveNames = async (count) => {
    const names = freshPhotoNames(services, count);
    await insertLoosePhotos(services.store.db, names);
    return names;
  };
  return services.inTurn.photos(async () => {
    try {
      return await work(reserveNames);
    } finally {
      // The work's outcome stands; whatever is left stays on the list for next time.
      await removeLooseFiles(services).catch(() => {});
    }
  });
}

export const sweepPhotos = (services: Services) => withPhotos(services, async () => {});

async function removeLooseFiles({ store }: Services) {
  const names = await selectLoosePhotos(store.db);
  for (const name of names) await removePhoto(name);
  await deleteLoosePhotos(store.db, names);
}
