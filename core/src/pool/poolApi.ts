import type { SeasonId } from '../calendar';
import type { SharedRecord } from './sharedRecord';
import type { ProvinceStats } from './statistics';

export interface PoolApi {
  /** Sending the same record again returns the same id, so a retry never counts twice. */
  share(record: SharedRecord): Promise<{ id: string }>;
  stats(province: string, season: SeasonId): Promise<ProvinceStats>;
}

/** The pool turned the request down (a 4xx). Any other error is worth trying again. */
export class PoolRefusal extends Error {
  override name = 'PoolRefusal';
}
