import { draftOfTerms, termsDiffer } from '@olive/core/diary';
import { foldedName } from '@olive/core/text';

import { useSettings } from '../../context/SettingsContext';
import { loadMills } from '../../services/diaryService';
import { dataOf, useLiveQuery } from '../useLiveQuery';
import type { MillingFormState } from './useMillingForm';

/** Past mills, and the last terms of the one in the form, where those are not the form's own. */
export function useMills({ form, calculation }: Pick<MillingFormState, 'form' | 'calculation'>) {
  const { language } = useSettings();
  const mills = dataOf(useLiveQuery(loadMills, form.id)) ?? [];
  const known = mills.find(({ millName }) => foldedName(millName) === foldedName(form.millName));
  const isOffered =
    known?.currency === form.currency &&
    (known.millFee ?? known.millSharePercent ?? known.minimumFee) !== null &&
    termsDiffer(known, calculation.partialEntry);
  const terms = isOffered ? known : undefined;
  return {
    names: mills.map(({ millName }) => millName),
    terms,
    applyTerms: () => terms && calculation.change(draftOfTerms(terms, language)),
  };
}
