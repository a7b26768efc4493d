import { dayProblem } from '@olive/core/calendar';
import { oilDayOf, type MillingForm } from '@olive/core/diary';

import { useToday } from '../../context/TodayContext';
import type { Cellar } from '../../services/cellarService';
import { useOutlooks } from '../cellar/useOutlooks';

export type OilEntry = ReturnType<typeof useOilEntry>;

/** When a milling's oil enters the cellar, and what that day means for today's level. */
export function useOilEntry(form: MillingForm, hasOil: boolean, cellar: Cellar | undefined) {
  const today = useToday();
  const { id, origin, containerId } = form;
  const day = oilDayOf(form, origin === 'waiting', today);
  const { keptBy } = useOutlooks(
    { id, date: day, toContainerId: containerId, places: [containerId] },
    cellar?.places ?? [],
    // Nothing comes after oil that is new today.
    hasOil && (day < today || origin === 'edit'),
  );
  const isShown = hasOil && day !== form.date;
  const isTooEarly = day < form.date;
  return {
    day,
    isShown,
    isTooEarly,
    isValid: !isShown || (!isTooEarly && dayProblem(day, today) === null),
    keptBy,
  };
}
