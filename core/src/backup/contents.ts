import { dayOf, type Day } from '../calendar';
import type { Container, Movement } from '../cellar';
import type { Departure, Milling, WaitingLoad } from '../diary';
import type { Settings } from '../settings';

/** All that the grower has entered, and nothing that is derived from it. */
export interface Records {
  containers: Container[];
  millings: Milling[];
  waitingLoads: WaitingLoad[];
  /** In the order of entry. */
  movements: Movement[];
}

export type RecordCounts = Record<keyof Records | 'photos', number>;

export interface PhotoRecord {
  name: string;
  size: number;
  sha256: string;
}

/** A backup of any version, as the app holds it. */
export interface BackupContents extends Records {
  createdAt: string;
  settings: Settings;
  /** Of millings that it does not hold. */
  departures: Departure[];
  /** A record's photo that is not listed was missing or left out when the backup was made. */
  photos: PhotoRecord[];
}

export const photoNamesIn = ({ millings, waitingLoads }: Records) =>
  [...millings, ...waitingLoads].flatMap(({ photoName }) => photoName ?? []);

export interface BackupSummary {
  madeOn: Day;
  counts: RecordCounts;
}

export const summaryOf = (
  contents: BackupContents,
  soundPhotos = contents.photos,
): BackupSummary => ({
  madeOn: dayOf(new Date(contents.createdAt)),
  counts: {
    millings: contents.millings.length,
    waitingLoads: contents.waitingLoads.length,
    photos: soundPhotos.length,
    containers: contents.containers.filter(({ archived }) => !archived).length,
    movements: contents.movements.length,
  },
});
