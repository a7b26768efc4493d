import type { MillingForm } from '@olive/core/diary';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { parkForm } from '../../services/parkedFormService';
import {
  pickPhoto,
  recoverPhoto,
  type PhotoOutcome,
  type PhotoSource,
} from '../../services/platform/receiptCamera';
import { useAction } from '../useAction';

export type ReceiptPicker = ReturnType<typeof useReceiptPicker>;

export function useReceiptPicker(
  form: MillingForm,
  wasParked: boolean,
  setPhoto: (photo: MillingForm['photo']) => void,
) {
  const services = useServices();
  const { run, busy, error } = useAction();
  const [isDenied, setDenied] = useState(false);
  // Counts the pickers that have come back to this form, alive.
  const [returns, setReturns] = useState(0);

  const receive = (getPhoto: () => Promise<PhotoOutcome>) =>
    run(async () => {
      const outcome = await getPhoto().finally(() => setReturns((count) => count + 1));
      setDenied(outcome === 'denied');
      if (typeof outcome === 'object') setPhoto(outcome);
    });

  // In an effect, so that a form which Android has torn down stays parked for the next one.
  useEffect(() => {
    if (returns > 0) void parkForm(services, null);
  }, [services, returns]);

  // iOS closes the app when the camera is allowed in its settings.
  useEffect(() => {
    if (!isDenied) return;
    void parkForm(services, form);
    return () => void parkForm(services, null);
  }, [services, isDenied, form, returns]);

  const recover = useEffectEvent(() => receive(recoverPhoto));
  useEffect(() => {
    if (wasParked) void recover();
  }, [wasParked]);

  return {
    photo: form.photo,
    busy,
    isDenied,
    hasFailed: error !== null,
    pick: (source: PhotoSource) =>
      receive(async () => {
        await parkForm(services, form);
        return pickPhoto(source);
      }),
    remove: () => setPhoto(null),
  };
}
