import {
  changedDraft,
  changesTerms,
  clearedDraft,
  hasNoWeights,
  isOnTerms,
  isRate,
  NO_TERMS,
  TERM_AMOUNTS,
  termsOf,
  type MillingDraft,
  type PartialEntry,
} from '../calculator';
import { seasonOf } from '../calendar';
import type { Language } from '../locale';
import { prefilled } from '../numbers';
import { recordOf } from '../stored';
import { tidied } from '../text';
import { isSameMill, millNamed, millWithoutTerms, type Mill } from './knownMills';
import type { MillingForm } from './millingForm';

// How a mill's terms come to a load, and leave it.

type NamedLoad = Pick<MillingForm, 'draft' | 'millName'>;

/** The load on a mill's terms. A total typed for it is no term, so only a rate takes its place. */
function onTermsOf(draft: MillingDraft, mill: Mill, language: Language): MillingDraft {
  const { name, seasonId, currency } = mill;
  const terms = mill.terms ?? NO_TERMS;
  const keepsTotal =
    !isRate(draft.feeBasis) && !isRate(terms.feeBasis) && draft.millFee.text !== '';
  return {
    ...draft,
    ...terms,
    ...recordOf(TERM_AMOUNTS, (field) => prefilled(terms[field], language)),
    ...(keepsTotal && { millFee: draft.millFee }),
    mill: {
      name,
      seasonId,
      currency,
      terms: !mill.terms ? 'own' : keepsTotal ? 'held' : 'carried',
    },
  };
}

/** A mill that is chosen brings its unit too, unless that would change what a typed oil means. */
export const atChosenMill = (
  draft: MillingDraft,
  mill: Mill,
  language: Language,
): MillingDraft => ({
  ...onTermsOf(draft, mill, language),
  ...(draft.oilAmount.text.trim() === '' && mill.statesOilIn),
});

/** Ready for the next load: the mill stays with its terms, as do the unit and the price. */
export function draftAfterSave(
  { draft, millName, date, currency }: NamedLoad & Pick<MillingForm, 'date' | 'currency'>,
  entry: PartialEntry,
  mills: Mill[],
  language: Language,
) {
  const { oilIs, oilPrice, oilPriceUnit } = draft;
  const terms = termsOf({ ...entry, oilIs });
  const mill = { name: tidied(millName), terms, seasonId: seasonOf(date), currency };
  // A load that still waits says nothing of the unit.
  const statesOilIn = entry.oilAmount ? undefined : millNamed(millName, mills)?.statesOilIn;
  return atChosenMill(
    { ...clearedDraft(draft), oilPrice, oilPriceUnit },
    { ...mill, statesOilIn },
    language,
  );
}

const asShown = ({ mill, feeBasis, oilIs, ...amounts }: MillingDraft) =>
  [
    mill.name,
    mill.seasonId,
    feeBasis,
    oilIs,
    ...TERM_AMOUNTS.map((field) => amounts[field].text),
  ].join('|');

/**
 * Between loads the calculator keeps up with its mill, whose visits may have been edited, deleted or
 * entered late. Null if it is up to date. Without `mills`, only a change of currency can be seen.
 */
export function caughtUpDraft(
  draft: MillingDraft,
  mills: Mill[] | undefined,
  currency: string,
  language: Language,
) {
  const { name, terms } = draft.mill;
  if (terms === 'carried' && draft.mill.currency !== currency)
    return onTermsOf(draft, millWithoutTerms(name), language);

  const isTyped =
    terms === 'held' || (terms === 'own' && TERM_AMOUNTS.some((field) => draft[field].text));
  if (!mills || !name || isTyped || !hasNoWeights(draft)) return null;
  const latest = onTermsOf(draft, millNamed(name, mills) ?? millWithoutTerms(''), language);
  return asShown(latest) === asShown(draft) ? null : latest;
}

/** What a form shows and saves: terms that were only carried over give way to the named mill's. */
export function draftAtNamedMill(
  { draft, millName }: NamedLoad,
  mills: Mill[],
  language: Language,
) {
  if (draft.mill.terms !== 'carried' || isSameMill(draft.mill.name, millName)) return draft;
  return onTermsOf(draft, millNamed(millName, mills) ?? millWithoutTerms(millName), language);
}

/** A change to the terms starts from those shown. Any other leaves their replacement open to undoing. */
export function changedFormDraft(
  form: NamedLoad,
  change: Partial<MillingDraft>,
  mills: Mill[],
  language: Language,
) {
  const shown = draftAtNamedMill(form, mills, language);
  if (changesTerms(shown, change)) return changedDraft(shown, change, language);
  // A tap on a choice that is already shown must not reach the terms that were replaced.
  return changesTerms(form.draft, change) ? form.draft : changedDraft(form.draft, change, language);
}

export const withTermsHeld = (draft: MillingDraft): MillingDraft => ({
  ...draft,
  mill: { ...draft.mill, terms: 'held' },
});

/** The named mill, where it has terms and the load is not on them. */
export function millToOffer(millName: string, entry: PartialEntry, mills: Mill[]) {
  const mill = millNamed(millName, mills);
  return mill?.terms && !isOnTerms(entry, mill.terms) ? mill : null;
}

/** Whether a save would give one mill terms that began as another's. */
export const hasAnotherMillsTerms = (
  { draft: { mill }, millName }: NamedLoad,
  entry: PartialEntry,
  mills: Mill[],
) =>
  mill.terms === 'held' &&
  ![mill.name, millName].some((name) => isSameMill(name, '')) &&
  !isSameMill(mill.name, millName) &&
  termsOf(entry) !== null &&
  !isOnTerms(entry, millNamed(millName, mills)?.terms ?? null);
