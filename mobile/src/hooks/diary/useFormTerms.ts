import {
  isOnTerms,
  readDraft,
  termsOf,
  type MillingDraft,
  type PartialEntry,
} from '@olive/core/calculator';
import {
  atChosenMill,
  changedFormDraft,
  draftAtNamedMill,
  withTermsHeld,
  type Mill,
  type MillingForm,
} from '@olive/core/diary';

import type { UpdateForm } from '../../context/OpenFormContext';
import { useSettings } from '../../context/SettingsContext';
import { useMills } from '../calculator/useMills';

/** The form's draft as its mill's name leaves it, and the ways to change that draft. */
export function useFormTerms(form: MillingForm, update: UpdateForm) {
  const { language, formats } = useSettings();
  const { mills, latestFee, status } = useMills(form.currency, form.id);
  const draft = draftAtNamedMill(form, mills, language);

  return {
    draft,
    mills,
    latestFee,
    /** The named mill's terms are still being read. */
    isPending: status === 'loading' && draft !== form.draft,
    change: (change: Partial<MillingDraft>) =>
      update((current) => ({ draft: changedFormDraft(current, change, mills, language) })),
    take: (mill: Mill) =>
      update((current) => ({ draft: atChosenMill(current.draft, mill, language) })),
    /** The terms that the name has replaced, if they were other than the load's now. */
    replacedFor(entry: PartialEntry) {
      if (draft === form.draft) return null;
      const carried = termsOf(
        readDraft(form.draft, language, formats.currency(form.currency)).partialEntry,
      );
      return isOnTerms(entry, carried) ? null : carried;
    },
    undoReplacing: () => update((current) => ({ draft: withTermsHeld(current.draft) })),
  };
}
