import { hasNoWeights } from '@olive/core/calculator';
import { caughtUpDraft } from '@olive/core/diary';
import { useEffect } from 'react';

import { useCalculatorActions, useCalculatorState } from '../../context/CalculatorDraftContext';
import { useScreenState } from '../../context/LiveScreen';
import { usePage } from '../../context/PageContext';
import { useSettings } from '../../context/SettingsContext';
import { useCalculation } from './useCalculation';
import { useMillChoice } from './useMillChoice';
import { useMills } from './useMills';

/** The calculator's own draft, and its mill. */
export function useCalculator() {
  const { currency, language } = useSettings();
  const page = usePage();
  const { isInView, isStale } = useScreenState();
  const { draft, areCostsOpen, cleared } = useCalculatorState();
  const { change, storeNow, setCostsOpen, undoClear } = useCalculatorActions();
  const { mills, status, latestFee } = useMills(currency.code);
  const chooseMill = useMillChoice();
  const calculation = useCalculation({
    draft,
    currency,
    millName: draft.mill.name,
    latestFee,
    change,
    onLeaveField: storeNow,
    areCostsOpen,
    setCostsOpen,
  });

  const areMillsCurrent = status === 'ready' && !isStale && !areCostsOpen;
  const caughtUp = caughtUpDraft(
    draft,
    areMillsCurrent ? mills : undefined,
    currency.code,
    language,
  );
  useEffect(() => {
    if (caughtUp) change(caughtUp);
  }, [caughtUp, change]);

  // Clear or a save leads back to the weights. Only once in view: a hidden page cannot scroll.
  const awaitsWeights = isInView && !areCostsOpen && hasNoWeights(draft);
  useEffect(() => {
    if (awaitsWeights) page.scrollToTop();
  }, [page, awaitsWeights]);

  return {
    calculation,
    undoClear: cleared && undoClear,
    chooseMill: mills.length > 0 || draft.mill.name ? chooseMill : undefined,
  };
}
