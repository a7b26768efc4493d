import { useEffect, useRef, useState } from 'react';

import { useCounter, useCounterActions } from '../../context/CalculatorDraftContext';
import { useScreenState } from '../../context/LiveScreen';
import { usePage } from '../../context/PageContext';
import { useSettings } from '../../context/SettingsContext';
import { useCalculation } from './useCalculation';

/** The calculator's own draft. Clear closes its costs, and that or a save takes it back to the weights. */
export function useCalculator() {
  const { currency } = useSettings();
  const page = usePage();
  const { isInView } = useScreenState();
  const { calculatorDraft, cleared, saves, clears } = useCounter();
  const { change, storeNow, undoClear } = useCounterActions();
  const calculation = useCalculation(calculatorDraft, currency, { change, onLeaveField: storeNow });

  const [clearsSeen, setClearsSeen] = useState(clears);
  if (clearsSeen !== clears) {
    setClearsSeen(clears);
    calculation.setCostsOpen(false);
  }

  // Only once it is in view: a hidden page cannot scroll.
  const startsSeen = useRef(saves + clears);
  useEffect(() => {
    if (!isInView || startsSeen.current === saves + clears) return;
    startsSeen.current = saves + clears;
    page.scrollToTop();
  }, [page, isInView, saves, clears]);

  return { calculation, undoClear: cleared && undoClear };
}
