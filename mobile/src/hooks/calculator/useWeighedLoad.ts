import { changedDraft, type MillingDraft } from '@olive/core/calculator';

import { useCalculatorActions, useCalculatorState } from '../../context/CalculatorDraftContext';
import { useOpenForm } from '../../context/OpenFormContext';
import { useSettings } from '../../context/SettingsContext';

/** The draft that Add up was opened for: the open form's, or the calculator's. */
export function useWeighedLoad(forForm: boolean) {
  const { language } = useSettings();
  const { draft } = useCalculatorState();
  const { change } = useCalculatorActions();
  const { open, update } = useOpenForm();
  const changeForm = (fields: Partial<MillingDraft>) =>
    update((form) => ({ draft: changedDraft(form.draft, fields, language) }));
  return forForm && open ? { draft: open.form.draft, change: changeForm } : { draft, change };
}
