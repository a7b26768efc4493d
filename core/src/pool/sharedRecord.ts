import { oilKgOf, type MillingEntry } from '../calculator';
import { seasonOf, type Day, type SeasonId } from '../calendar';

/** All that leaves the phone. A weight has at most 13 digits, which a number holds exactly. */
export interface SharedRecord {
  province: string;
  date: Day;
  season: SeasonId;
  olivesKg: number;
  oilKg: number;
}

/** The oil is all that the olives gave, before the mill's share. */
export const sharedRecordOf = (
  province: string,
  milling: { date: Day } & MillingEntry,
): SharedRecord => ({
  province,
  date: milling.date,
  season: seasonOf(milling.date),
  olivesKg: Number(milling.olivesKg),
  oilKg: Number(oilKgOf(milling)),
});
