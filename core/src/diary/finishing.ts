import {
  COST_LINES,
  TERM_AMOUNTS,
  TERM_FIELDS,
  type MillingDraft,
  type PartialEntry,
} from '../calculator';
import type { Language } from '../locale';
import type { WaitingLoad } from './milling';
import { formOfWaitingLoad, type MillingForm } from './millingForm';

/** The waiting loads that a new milling may really be. */
export const loadsToFinish = ({ olivesKg, oilAmount }: PartialEntry, loads: WaitingLoad[]) =>
  oilAmount ? loads.filter((load) => Number(load.olivesKg) === Number(olivesKg)) : [];

/** The load's own form, with what was typed in a new one. Nothing merely carried over outranks the load's. */
export function formFinishing(
  load: WaitingLoad,
  typed: MillingForm,
  language: Language,
): MillingForm {
  const form = formOfWaitingLoad(load, language);
  const [saved, { draft }] = [form.draft, typed];
  const from = (source: MillingDraft, fields: readonly (keyof MillingDraft)[]) =>
    Object.fromEntries(fields.map((field) => [field, source[field]]));
  const hasTerms = (each: MillingDraft) => TERM_AMOUNTS.some((field) => each[field].text !== '');

  const areTermsTyped = draft.mill.terms !== 'carried' && hasTerms(draft);
  const money = {
    ...((areTermsTyped || !hasTerms(saved)) && from(draft, [...TERM_FIELDS, 'mill'])),
    ...from(
      draft,
      COST_LINES.filter((line) => draft[line].text !== ''),
    ),
    ...(saved.oilPrice.text === '' && from(draft, ['oilPrice', 'oilPriceUnit'])),
  };
  return {
    ...form,
    fromCalculator: typed.fromCalculator,
    draft: {
      ...saved,
      ...from(draft, ['olivesKg', 'oilAmount', 'oilUnit', 'yieldBasis', 'tallies']),
      ...(typed.currency === load.currency && money),
    },
    millName: form.millName || typed.millName,
    notes: [form.notes, typed.notes].filter(Boolean).join('\n'),
    containerId: typed.containerId ?? form.containerId,
    photo: typed.photo ?? form.photo,
  };
}
