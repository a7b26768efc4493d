import type { MillingForm } from '@olive/core/diary';

import type { Services } from './createServices';
import { putPreferences } from './database/preferenceRows';

/** Android may close the app while the camera is open; the next launch reopens a parked form. */
export const parkForm = ({ store }: Services, parkedForm: MillingForm | null) =>
  // A form that cannot be parked is no reason to refuse the photo.
  putPreferences(store.db, { parkedForm }).catch(() => {});
