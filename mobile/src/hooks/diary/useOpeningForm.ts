import { EMPTY_DRAFT } from '@olive/core/calculator';
import type { MillingForm } from '@olive/core/diary';
import { useState } from 'react';

import { useCalculatorDraft } from '../../context/CalculatorDraftContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import type { RootRoutes } from '../routes';
import { useToday } from '../useToday';

/** The milling form's state: the form that it was handed, or else a new one. */
export function useOpeningForm(params: RootRoutes['MillingForm']) {
  const { newId, pool } = useServices();
  const { settings, currency } = useSettings();
  const calculatorDraft = useCalculatorDraft();
  const today = useToday();

  return useState((): MillingForm => {
    if ('form' in params) return params.form;
    const { origin } = params;
    return {
      id: newId(),
      origin,
      draft:
        origin === 'calculator' ? calculatorDraft : { ...EMPTY_DRAFT, unit: calculatorDraft.unit },
      currency: currency.code,
      date: today,
      millName: '',
      notes: '',
      containerId: null,
      photo: null,
      share: settings.shareDefault && pool !== null,
      shareProvince: null,
    };
  });
}
