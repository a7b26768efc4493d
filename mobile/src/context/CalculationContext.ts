import { createContext } from 'react';

import type { Calculation } from '../hooks/calculator/useCalculation';
import { useRequired } from './requiredContext';

/** Lets a keystroke reach the fields and figures without redrawing the page around them. */
export const CalculationContext = createContext<Calculation | null>(null);

export const usePageCalculation = () => useRequired(CalculationContext);
