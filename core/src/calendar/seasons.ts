import type { Day } from './days';

/** "2024/25": from 1 September 2024 to 31 August 2025. */
export type SeasonId = string;

const FIRST_MONTH = '09';

export const seasonStartingIn = (year: number): SeasonId => `${year}/${String(year + 1).slice(-2)}`;

export const firstYearOf = (dayOrSeason: Day | SeasonId) => Number(dayOrSeason.slice(0, 4));

export const seasonOf = (day: Day): SeasonId =>
  seasonStartingIn(firstYearOf(day) - (day.slice(5, 7) < FIRST_MONTH ? 1 : 0));

export const isSeasonId = (text: string) =>
  /^\d{4}\/\d{2}$/.test(text) && text === seasonStartingIn(firstYearOf(text));
