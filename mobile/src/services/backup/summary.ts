import { missingPhotoCount, type BackupContents } from '@olive/core/backup';
import { dayOf, type Day } from '@olive/core/calendar';

import type { RecordCounts } from '../database/recordRows';

export interface BackupSummary {
  madeOn: Day;
  counts: RecordCounts;
  missingPhotos: number;
}

export const summaryOf = (contents: BackupContents): BackupSummary => ({
  madeOn: dayOf(new Date(contents.createdAt)),
  counts: {
    millings: contents.millings.length,
    photos: contents.photos.length,
    containers: contents.containers.filter(({ archived }) => !archived).length,
    movements: contents.movements.length,
  },
  missingPhotos: missingPhotoCount(contents),
});
