import type { Day } from '../calendar';
import type { Container } from './container';

export type Marks = Pick<Container, 'markedRackedOn' | 'earlierMarks'>;

export const NO_MARKS: Marks = { markedRackedOn: null, earlierMarks: '' };

function marksOn(days: (Day | null)[]): Marks {
  const sorted = [...new Set(days.filter(Boolean))].sort();
  return { markedRackedOn: sorted.pop() ?? null, earlierMarks: sorted.join(' ') };
}

/** A mark after that day was set by a wrong clock, and goes. */
export const withNewMark = ({ markedRackedOn, earlierMarks }: Marks, day: Day) =>
  marksOn([...earlierMarks.split(' '), markedRackedOn, day].filter((each) => each && each <= day));

/** Moves the last mark to another day or, given none, takes it back. */
export const withLastMark = ({ earlierMarks }: Marks, day: Day | null) =>
  marksOn([...earlierMarks.split(' '), day]);
