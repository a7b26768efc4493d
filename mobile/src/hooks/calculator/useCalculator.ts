import { useEffect } from 'react';

import { useCalculatorActions, useCalculatorState } from '../../context/CalculatorDraftContext';
import { useScreenState } from '../../context/LiveScreen';
import { usePage } from '../../context/PageContext';
import { useSettings } from '../../context/SettingsContext';
import { useCalculation } from './useCalculation';

/** The calculator's own draft. */
export function useCalculator() {
  const { currency } = useSettings();
  const page = usePage();
  const { isInView } = useScreenState();
  const { draft, areCostsOpen, cleared } = useCalculatorState();
  const { change, storeNow, setCostsOpen, undoClear } = useCalculatorActions();
  const calculation = useCalculation(draft, currency, {
    change,
    onLeaveField: storeNow,
    areCostsOpen,
    setCostsOpen,
  });

  // Clear or a save leads back to the weights. Only once in view: a hidden page cannot scroll.
  const awaitsWeights =
    isInView && !areCostsOpen && draft.olivesKg.text + draft.oilAmount.text === '';
  useEffect(() => {
    if (awaitsWeights) page.scrollToTop();
  }, [page, awaitsWeights]);

  return { calculation, undoClear: cleared && undoClear };
}
