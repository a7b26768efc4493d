import { MOST_WEIGHINGS, type Measure, type Weighing } from '@olive/core/calculator';
import { prefilled, UNIT_SIGNS } from '@olive/core/numbers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { useAmount } from '../useAmount';

export type WeighingEntryState = ReturnType<typeof useWeighingEntry>;

/** The two fields in which a weighing is added to a list, or one of the list's is mended. */
export function useWeighingEntry(weighings: Weighing[], unit: Measure) {
  const { t } = useTranslation();
  const { language } = useSettings();
  const [mended, setMended] = useState<number | null>(null);
  const count = useAmount({
    id: 'weighingCount',
    label: t('addUp.count'),
    kind: 'itemCount',
    unit: '×',
    signs: ['x', '×'],
    placeholder: '1',
  });
  const weight = useAmount({
    id: 'weighing',
    label: t(unit === 'L' ? 'cellar.litres' : 'addUp.weight'),
    kind: 'weighing',
    unit,
    signs: UNIT_SIGNS[unit],
    required: true,
  });

  const isBlank = weight.typed.text.trim() === '';
  const isFull = mended === null && weighings.length >= MOST_WEIGHINGS;
  const typed =
    weight.value && count.isValid && !isFull
      ? { count: count.value ?? '1', weight: weight.value }
      : null;
  const withTyped =
    typed &&
    (mended === null
      ? [...weighings, typed]
      : weighings.map((each, index) => (index + 1 === mended ? typed : each)));

  return {
    count,
    weight,
    /** The number of the weighing being mended. */
    mended,
    isBlank,
    isRefusedAsFull: isFull && !isBlank,
    /** The list with what is typed, if that is a weighing. */
    withTyped,
    /** Without a weighing, starts the next one. */
    start(number: number | null = null, weighing?: Weighing) {
      setMended(number);
      weight.setTyped(prefilled(weighing?.weight ?? null, language));
      count.setTyped(
        prefilled(weighing && weighing.count !== '1' ? weighing.count : null, language),
      );
    },
  };
}
