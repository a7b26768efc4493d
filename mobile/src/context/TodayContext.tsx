import { dayAfter, dayOf, momentOn, type Day } from '@olive/core/calendar';
import { createContext, useEffect, useState, type ReactNode } from 'react';

import { onForeground } from '../services/platform/foreground';
import { useRequired } from './requiredContext';
import { useServices } from './ServicesContext';

/** A clock can also be set, or change its zone, while the app is open. */
const LONGEST_WAIT_MS = 60_000;

const TodayContext = createContext<{ today: Day; readClock(): Day } | null>(null);

export const useToday = () => useRequired(TodayContext).today;
/** For a moment when the day must be right to the second, such as a save. */
export const useReadClock = () => useRequired(TodayContext).readClock;

interface TodayProviderProps {
  children: ReactNode;
}

export function TodayProvider({ children }: TodayProviderProps) {
  const { now } = useServices();
  const [today, setToday] = useState(() => dayOf(now()));

  useEffect(() => {
    let timer = setTimeout(turnOver);
    function turnOver() {
      const day = dayOf(now());
      const toMidnight = momentOn(dayAfter(day, 1), '00:00').getTime() - now().getTime();
      setToday(day);
      clearTimeout(timer);
      timer = setTimeout(turnOver, Math.min(toMidnight, LONGEST_WAIT_MS));
    }
    const stop = onForeground(turnOver);
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [now]);

  function readClock() {
    const day = dayOf(now());
    setToday(day);
    return day;
  }

  return <TodayContext value={{ today, readClock }}>{children}</TodayContext>;
}
