import { clearedDraft } from '@olive/core/calculator';
import type { MillingForm } from '@olive/core/diary';
import { useLayoutEffect, useState } from 'react';

import { useCalculatorState } from '../../context/CalculatorDraftContext';
import { useLaunch } from '../../context/LaunchGate';
import { useOpenForm } from '../../context/OpenFormContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useToday } from '../../context/TodayContext';
import type { RootRoutes } from '../routes';

/** The milling form's state: the form that it was handed, or else a new one. */
export function useOpeningForm(params: RootRoutes['MillingForm']) {
  const { newId, pool } = useServices();
  const { settings, currency } = useSettings();
  const { draft } = useCalculatorState();
  const { stored } = useLaunch();
  const today = useToday();

  const [opening] = useState((): MillingForm => {
    if ('form' in params) {
      // Where storage answered late, the calculator may hold another load by now.
      const isSameLoad = draft === stored?.calculatorDraft;
      return { ...params.form, fromCalculator: params.form.fromCalculator && isSameLoad };
    }
    const { fromCalculator = false, date = today } = params;
    return {
      id: newId(),
      origin: 'new',
      fromCalculator,
      draft: fromCalculator ? draft : clearedDraft(draft),
      currency: currency.code,
      date,
      oilDate: null,
      millName: fromCalculator ? draft.mill.name : '',
      notes: '',
      containerId: null,
      photo: null,
      share: settings.shareDefault && pool !== null,
      shareProvince: null,
    };
  });

  const { open, setOpen, update } = useOpenForm();
  useLayoutEffect(() => {
    setOpen({ opening, form: opening });
    return () => setOpen(null);
  }, [opening, setOpen]);

  const set = (change: Partial<MillingForm>) => update(() => change);
  return { form: open?.opening === opening ? open.form : opening, set, update };
}
