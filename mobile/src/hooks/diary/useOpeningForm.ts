import { changedDraft, clearedDraft } from '@olive/core/calculator';
import type { MillingForm } from '@olive/core/diary';
import { useState } from 'react';

import { useCounter } from '../../context/CalculatorDraftContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useToday } from '../../context/TodayContext';
import type { RootRoutes } from '../routes';

/** The milling form's state: the form that it was handed, or else a new one. */
export function useOpeningForm(params: RootRoutes['MillingForm']) {
  const { newId, pool } = useServices();
  const { settings, currency, language } = useSettings();
  const { calculatorDraft } = useCounter();
  const today = useToday();

  const [form, setForm] = useState((): MillingForm => {
    if ('form' in params) return params.form;
    const { origin, date = today } = params;
    return {
      id: newId(),
      origin,
      draft: origin === 'calculator' ? calculatorDraft : clearedDraft(calculatorDraft),
      currency: currency.code,
      date,
      oilDate: null,
      millName: '',
      notes: '',
      containerId: null,
      photo: null,
      share: settings.shareDefault && pool !== null,
      shareProvince: null,
    };
  });

  const set = (change: Partial<MillingForm>) => setForm((current) => ({ ...current, ...change }));
  const changeDraft = (change: Partial<MillingForm['draft']>) =>
    setForm((current) => ({ ...current, draft: changedDraft(current.draft, change, language) }));

  const [addedUp, setAddedUp] = useState(params.addedUp);
  if (params.addedUp && params.addedUp !== addedUp) {
    setAddedUp(params.addedUp);
    changeDraft(params.addedUp);
  }

  return { form, set, changeDraft };
}
