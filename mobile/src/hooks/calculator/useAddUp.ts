import {
  changeOfTally,
  changeOfUse,
  MOST_WEIGHINGS,
  outweighedBy,
  readTare,
  tallyOf,
  totalsOf,
  type Tally,
} from '@olive/core/calculator';
import {
  AMOUNT_LIMITS,
  isWithinLimits,
  prefilled,
  valueOf,
  type TypedAmount,
} from '@olive/core/numbers';
import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import { usePrompts } from '../../context/PromptContext';
import { useSettings } from '../../context/SettingsContext';
import { useAppNavigation, type RootRoutes } from '../routes';
import type { Amount } from '../useAmount';
import { useLastTare } from './useLastTare';
import { useWeighedLoad } from './useWeighedLoad';
import { useWeighingEntry } from './useWeighingEntry';

export function useAddUp({ weighed: openedAt, forForm }: RootRoutes['AddUp']) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirm } = usePrompts();
  const { language, formats } = useSettings();
  const { draft, change } = useWeighedLoad(forForm);
  const [weighed, setWeighed] = useState(openedAt);
  const [removals, setRemovals] = useState(0);
  const [wasTried, setTried] = useState(false);
  const lastTare = useLastTare(draft.tallies, weighed);
  const tally = tallyOf(draft, weighed);
  const { weighings, unit } = tally;
  const entry = useWeighingEntry(weighings, unit);
  const changeTally = (fields: Partial<Tally>) =>
    change(changeOfTally(draft, weighed, { ...draft.tallies[weighed], ...fields }, language));

  const setTare = (typed: TypedAmount) => changeTally({ tare: { typedIn: language, ...typed } });
  const tare: Amount = {
    spec: { id: 'tare', label: t('addUp.tare'), unit: 'kg', kind: 'tare' },
    typed: tally.tare,
    reading: readTare(tally, language),
    setTyped: setTare,
  };

  // A typed weighing is in the total before it is added, but not while it is too small to be.
  const typedTooLight = outweighedBy(valueOf(tare.reading), entry.withTyped ?? []);
  const withTyped = typedTooLight ? null : entry.withTyped;
  const counted = { ...tally, weighings: withTyped ?? weighings };
  const tooLight =
    (wasTried && typedTooLight) || outweighedBy(valueOf(tare.reading), counted.weighings);
  const tallies = withTyped ? { ...draft.tallies, [weighed]: counted } : draft.tallies;
  const lists = totalsOf(tallies, language);
  const total = tooLight ? undefined : lists.find((list) => list.weighed === weighed)?.sum;

  function problemOf() {
    if (tooLight) return t('addUp.tareTooHeavy', { weight: formats.amount(tooLight.weight, unit) });
    if (entry.isRefusedAsFull) return t('addUp.full', { most: MOST_WEIGHINGS });
    if (!total || isWithinLimits(total, weighed)) return null;
    const { min, max } = AMOUNT_LIMITS[weighed];
    return t('amounts.outOfRange', {
      field: t('addUp.total'),
      min: formats.exact(min),
      max: formats.amount(max, unit),
    });
  }
  const problem = problemOf();

  /** Whether nothing is left in the fields. */
  function addTyped() {
    const isSettled = entry.isBlank || withTyped !== null;
    setTried(!isSettled);
    if (withTyped) changeTally({ weighings: withTyped, unit });
    if (withTyped || (entry.isBlank && entry.mended !== null)) entry.start();
    return isSettled;
  }

  // These two keep their identity, so that a keystroke does not redraw every row.
  const mend = useLatestCallback(
    (number: number) => addTyped() && entry.start(number, counted.weighings[number - 1]),
  );
  const remove = useLatestCallback((number: number) => {
    changeTally({ weighings: weighings.filter((_, index) => index + 1 !== number) });
    if (entry.mended !== null) entry.start();
    setRemovals(removals + 1);
  });

  const wasUsed = useRef(false);
  function putInFields() {
    if (wasUsed.current || !addTyped() || problem) return;
    wasUsed.current = true;
    change(changeOfUse(tallies, language));
    navigation.goBack();
  }

  usePreventRemove(!entry.isBlank, async ({ data }) => {
    const mayLeave =
      wasUsed.current ||
      (await confirm({
        title: t('addUp.leaveTitle'),
        paragraphs: [t('addUp.leaveMessage', { weight: `${entry.weight.typed.text} ${unit}` })],
        confirmLabel: t('forms.discard'),
        cancelLabel: t('forms.keepEditing'),
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return {
    weighed,
    setWeighed: (next: typeof weighed) => next !== weighed && addTyped() && setWeighed(next),
    unit,
    setUnit: (next: Tally['unit']) => changeTally({ unit: next }),
    entry,
    tare,
    offeredTare: tally.tare.text === '' ? lastTare : undefined,
    takeLastTare: () => setTare(prefilled(lastTare ?? null, language)),
    total,
    /** What Use will put in the fields. */
    totals: lists.flatMap((list) => (list.total ? formats.amount(list.total, list.unit) : [])),
    problem,
    rows: weighings.map((weighing, index) => ({ ...weighing, number: index + 1 })).reverse(),
    removals,
    add: () => void addTyped(),
    mend,
    remove,
    putInFields,
    leave: navigation.goBack,
  };
}
