import {
  MOST_WEIGHINGS,
  netTotal,
  outweighedBy,
  type Tally,
  type Weighed,
} from '@olive/core/calculator';
import {
  AMOUNT_LIMITS,
  BLANK,
  isRefused,
  isWithinLimits,
  prefilled,
  readTyped,
  UNIT_SIGNS,
  valueOf,
} from '@olive/core/numbers';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCounter, useCounterActions } from '../../context/CalculatorDraftContext';
import { useSettings } from '../../context/SettingsContext';
import { useAppNavigation, type RootRoutes } from '../routes';
import { useAmount, type Amount } from '../useAmount';

export function useAddUp({ weighed: openedAt, oilUnit, forForm }: RootRoutes['AddUp']) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { language, formats } = useSettings();
  const actions = useCounterActions();
  const [weighed, setWeighed] = useState(openedAt);
  const [removals, setRemovals] = useState(0);
  const [wasTried, setTried] = useState(false);
  const tally = useCounter().tallies[weighed];
  const unit = weighed === 'olives' ? 'kg' : (tally.unit ?? (oilUnit === 'L' ? 'L' : 'kg'));
  const changeTally = (change: (current: Tally) => Partial<Tally>) =>
    actions.changeTallies((all) => ({
      ...all,
      [weighed]: { ...all[weighed], ...change(all[weighed]) },
    }));

  function remove(number: number) {
    changeTally(({ weighings }) => ({
      weighings: weighings.filter((_, index) => index !== number - 1),
    }));
    setRemovals((before) => before + 1);
  }

  const count = useAmount({
    id: 'weighingCount',
    label: t('addUp.count'),
    kind: 'itemCount',
    unit: '×',
    signs: ['x', '×'],
    followed: '1',
    startsFollowing: true,
  });
  const weight = useAmount({
    id: 'weighing',
    label: t(unit === 'L' ? 'cellar.litres' : 'addUp.weight'),
    kind: 'weighing',
    unit,
    signs: UNIT_SIGNS[unit],
    required: true,
  });
  // Litres have no tare, and a field that is not on screen never counts.
  const tareReading = readTyped(unit === 'kg' ? tally.tare : BLANK, {
    kind: 'tare',
    language,
    signs: UNIT_SIGNS.kg,
  });
  const tare: Amount = {
    spec: { id: 'tare', label: t('addUp.tare'), unit: 'kg', kind: 'tare' },
    typed: tally.tare,
    reading: tareReading,
    setTyped: (typed) =>
      changeTally(() => ({ tare: { ...typed, typedIn: typed.typedIn ?? language } })),
  };

  const isFull = tally.weighings.length >= MOST_WEIGHINGS;
  const typed =
    weight.value && count.isValid && !isFull
      ? [{ count: count.value ?? '1', weight: weight.value }]
      : [];
  // The last weighing counts even if it was typed and never added, but not while it is too small to.
  const isTypedTooLight = outweighedBy(valueOf(tareReading), typed) !== undefined;
  const counted = isTypedTooLight ? tally.weighings : [...tally.weighings, ...typed];
  const tooLight = outweighedBy(
    valueOf(tareReading),
    wasTried ? [...tally.weighings, ...typed] : tally.weighings,
  );
  const total =
    counted.length > 0 && !tooLight && !isRefused(tareReading)
      ? netTotal(counted, valueOf(tareReading))
      : undefined;

  function problemOf() {
    if (tooLight) return t('addUp.tareTooHeavy', { weight: formats.amount(tooLight.weight, unit) });
    if (isFull && weight.typed.text !== '') return t('addUp.full', { most: MOST_WEIGHINGS });
    if (!total || isWithinLimits(total, weighed)) return null;
    const { min, max } = AMOUNT_LIMITS[weighed];
    return t('amounts.outOfRange', {
      field: t('addUp.total'),
      min: formats.exact(min),
      max: formats.amount(max, unit),
    });
  }

  function startNext() {
    weight.follow();
    count.follow();
    setTried(false);
  }

  /** Whether nothing is left in the field. */
  function addTyped() {
    if (weight.typed.text.trim() === '') return true;
    setTried(true);
    if (typed.length === 0 || isTypedTooLight) return false;
    changeTally(({ weighings }) => ({ weighings: [...weighings, ...typed], unit }));
    startNext();
    return true;
  }

  const wasUsed = useRef(false);
  const keepTyped = useEffectEvent(() => wasUsed.current || addTyped());
  useEffect(() => navigation.addListener('beforeRemove', () => keepTyped()), [navigation]);

  function putInField() {
    if (wasUsed.current || !addTyped() || !total || !isWithinLimits(total, weighed)) return;
    wasUsed.current = true;
    const amount = prefilled(total, language);
    const addedUp =
      weighed === 'olives' ? { olivesKg: amount } : { oilAmount: amount, oilUnit: unit };
    if (forForm)
      return navigation.popTo('MillingForm', { addedUp } as RootRoutes['MillingForm'], {
        merge: true,
      });
    actions.change(addedUp);
    navigation.goBack();
  }

  return {
    weighed,
    setWeighed(next: Weighed) {
      if (next !== weighed && addTyped()) setWeighed(next);
    },
    unit,
    setUnit: (next: Tally['unit']) => changeTally(() => ({ unit: next })),
    count,
    weight,
    tare,
    total,
    problem: problemOf(),
    rows: tally.weighings.map((weighing, index) => ({ ...weighing, number: index + 1 })).reverse(),
    removals,
    add: () => void addTyped(),
    remove,
    putInField,
    leave: navigation.goBack,
  };
}
