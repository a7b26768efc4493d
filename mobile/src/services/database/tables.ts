import type { Day, SeasonId } from '@olive/core/calendar';
import type { Centilitres, Container, Movement, Posting } from '@olive/core/cellar';
import type { Departure, Milling, WaitingLoad } from '@olive/core/diary';
import type { Decimal } from '@olive/core/numbers';
import type { Generated, Kysely } from 'kysely';

/** SQLite has no booleans: those fields are stored as 1 or 0. */
type Stored<Row> = { [Key in keyof Row]: Row[Key] extends boolean ? number : Row[Key] };

type WithShareAsJson<Row> = Omit<Row, 'unconfirmedShare'> & { unconfirmedShare: string | null };

export interface Tables {
  preferences: { key: string; json: string };
  containers: Stored<Container>;
  waitingLoads: Stored<WaitingLoad>;
  millings: WithShareAsJson<Milling> & {
    seasonId: SeasonId;
    oilKg: Decimal;
    oilL: Decimal;
    /** Kilograms × 10⁸: whole numbers, which SQLite sums exactly. */
    olivesScaled: number;
    oilScaled: number;
  };
  /** `seq` is the order of entry. */
  movements: Stored<Movement> & { seq: Generated<number> };
  /** What `replay` gave for each movement. `place` is empty for Unassigned. */
  postings: Stored<Posting> & { place: string };
  /** Triggers keep each balance equal to the sum of its postings. */
  balances: { place: string; balanceCl: Centilitres };
  /** Triggers keep this in step with the millings, but leave a row whose milling is deleted. */
  departures: WithShareAsJson<Departure>;
  /** The backups made here, for as long as `departures` has missed nothing since. */
  backupsMade: { createdAt: string };
  /** Photo files that no record refers to. Triggers keep this in step with the records. */
  loosePhotos: { name: string };
  areaStats: {
    province: string;
    seasonId: SeasonId;
    count: number;
    median: number | null;
    q1: number | null;
    q3: number | null;
    fetchedOn: Day;
  };
}

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;
