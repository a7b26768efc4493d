import {
  COST_LINES,
  isRate,
  type DraftField,
  type MillingDraft,
  type PartialEntry,
} from '../calculator';
import type { Language } from '../locale';
import { isSameMill, millNamed, type Mill } from './knownMills';
import type { WaitingLoad } from './milling';
import { formOfWaitingLoad, type MillingForm } from './millingForm';

/** A load's unit was never that of any oil, so it awaits its oil as its mill now states it. */
export function inMillsUnit(load: WaitingLoad, mills: Mill[]): WaitingLoad {
  const mill = millNamed(load.millName, mills);
  // Awaiting a yield, it did not keep what an oil figure means.
  const oilIs = (load.oilUnit === 'percent' && mill?.terms?.oilIs) || load.oilIs;
  return { ...load, ...mill?.statesOilIn, oilIs };
}

/** The waiting loads that a new milling may really be. */
export const loadsToFinish = ({ olivesKg, oilAmount }: PartialEntry, loads: WaitingLoad[]) =>
  oilAmount ? loads.filter((load) => Number(load.olivesKg) === Number(olivesKg)) : [];

/** Amounts that stand or fall together, with the choice that says what they mean. */
const FEE = { amounts: ['millFee', 'minimumFee'], choice: 'feeBasis' } as const;
const SHARE = { amounts: ['millSharePercent'], choice: 'oilIs' } as const;

/** The load's own form, with what was entered in a new one. Borrowed terms do not outrank the load's. */
export function formFinishing(
  load: WaitingLoad,
  typed: MillingForm,
  { language, shareDefault }: { language: Language; shareDefault: boolean },
): MillingForm {
  const form = formOfWaitingLoad(load, language);
  const [saved, { draft }] = [form.draft, typed];
  const take = (fields: readonly (keyof MillingDraft)[]) =>
    Object.fromEntries(fields.map((field) => [field, draft[field]]));
  const holds = (each: MillingDraft, ...fields: DraftField[]) =>
    fields.some((field) => each[field].text !== '');

  const isBorrowed =
    draft.mill.terms === 'carried' ||
    (draft.mill.terms === 'held' && !isSameMill(draft.mill.name, load.millName));
  const givesWay = isBorrowed && holds(saved, ...FEE.amounts, ...SHARE.amounts);
  const terms = [FEE, SHARE]
    .filter(({ amounts }) => holds(draft, ...amounts))
    // A total is this load's bill, whatever terms stood beside it.
    .filter((part) => !givesWay || (part === FEE && !isRate(draft.feeBasis)))
    .flatMap(({ amounts, choice }) => [...amounts, choice, ...(givesWay ? [] : ['mill' as const])]);
  const money = {
    ...take([...terms, ...COST_LINES.filter((line) => holds(draft, line))]),
    ...(!holds(saved, 'oilPrice') && take(['oilPrice', 'oilPriceUnit'])),
  };
  return {
    ...form,
    fromCalculator: typed.fromCalculator,
    draft: {
      ...saved,
      ...take(['olivesKg', 'oilAmount', 'oilUnit', 'yieldBasis', 'tallies']),
      ...(typed.currency === load.currency && money),
    },
    millName: form.millName || typed.millName,
    notes: [form.notes, typed.notes].filter(Boolean).join('\n'),
    containerId: typed.containerId ?? form.containerId,
    photo: typed.photo ?? form.photo,
    share: typed.share === shareDefault ? form.share : typed.share,
    shareProvince: typed.shareProvince ?? form.shareProvince,
  };
}
