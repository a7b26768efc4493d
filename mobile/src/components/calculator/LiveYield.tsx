import { usePageCalculation } from '../../context/CalculationContext';
import { UnusualYieldNote } from './UnusualYieldNote';
import { YieldReadout } from './YieldReadout';

// The same element each time, so that the card around it is not redrawn.
const NOTE = <UnusualYieldNote />;

export function LiveYield() {
  return <YieldReadout figures={usePageCalculation().figures} note={NOTE} />;
}
