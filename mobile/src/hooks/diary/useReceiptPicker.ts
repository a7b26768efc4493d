import type { MillingForm, ReceiptPhoto } from '@olive/core/diary';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { isStillCached } from '../../services/platform/pickedFiles';
import {
  pickPhoto,
  recoverPhoto,
  type PhotoOutcome,
  type PhotoSource,
} from '../../services/platform/receiptCamera';
import type { Parking } from './useParking';

export type ReceiptPicker = ReturnType<typeof useReceiptPicker>;

type Attempt = PhotoOutcome | 'failed';

export function useReceiptPicker(
  form: MillingForm,
  wasParked: boolean,
  parking: Parking,
  setPhoto: (photo: ReceiptPhoto | null) => void,
) {
  const [status, setStatus] = useState<'idle' | 'working' | 'denied' | 'failed'>(
    wasParked ? 'working' : 'idle',
  );
  const underWay = useRef<Promise<Attempt> | null>(null);

  function receive(getPhoto: () => Promise<Attempt>) {
    underWay.current = getPhoto()
      .catch(() => 'failed' as const)
      .then((outcome) => {
        underWay.current = null;
        setStatus(outcome === 'denied' || outcome === 'failed' ? outcome : 'idle');
        if (typeof outcome === 'object') setPhoto(outcome);
        return outcome;
      });
  }

  const recover = useEffectEvent(() =>
    receive(async () => {
      const outcome = await recoverPhoto();
      const { photo } = form;
      if (
        typeof outcome === 'object' ||
        !photo ||
        !('freshUri' in photo) ||
        isStillCached(photo.freshUri)
      )
        return outcome;
      setPhoto(null);
      return 'failed';
    }),
  );
  useEffect(() => {
    if (wasParked) recover();
  }, [wasParked]);

  return {
    photo: form.photo,
    status,
    pick(source: PhotoSource) {
      if (underWay.current) return;
      setStatus('working');
      // Android may close the app behind the camera before it has had time to hear of leaving.
      receive(() => parking.parkNow(form).then(() => pickPhoto(source)));
    },
    remove: () => setPhoto(null),
    /** The form's photo once one under way has arrived, or 'failed' if that one could not be read. */
    async settle() {
      const outcome = await underWay.current;
      return outcome === 'failed' || (outcome && typeof outcome === 'object')
        ? outcome
        : form.photo;
    },
  };
}
