import { addDays } from 'date-fns/addDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A local calendar day, "YYYY-MM-DD". Days sort and compare as text. */
export type Day = string;

/** A local time of day, "HH:mm". */
export type TimeOfDay = string;

/** Anything earlier is a mistyped year. */
export const EARLIEST_DAY: Day = '1950-01-01';

export const dayOf = (moment: Date): Day => lightFormat(moment, 'yyyy-MM-dd');

export const timeOf = (moment: Date): TimeOfDay => lightFormat(moment, 'HH:mm');

/** Noon by default, because a clock change can skip midnight. */
export const momentOn = (day: Day, time: TimeOfDay = '12:00') => parseISO(`${day}T${time}`);

export const dayAfter = (day: Day, days: number): Day => dayOf(addDays(momentOn(day), days));

const DAY_SHAPE = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

export const isRealDay = (text: string) =>
  DAY_SHAPE.test(text) && text >= EARLIEST_DAY && isValid(momentOn(text));

export function dayProblem(text: string, today: Day) {
  if (!isRealDay(text)) return 'notADay';
  return text > today ? 'future' : null;
}

/** Only its shape is checked, which spares the launch from loading date-fns. */
export const readStoredDay = (stored: unknown) =>
  typeof stored === 'string' && DAY_SHAPE.test(stored) ? stored : null;
