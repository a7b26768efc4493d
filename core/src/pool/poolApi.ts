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
  /** The request's first key at fault, where the fault lies in one. */
  readonly field: string | undefined;

  constructor(message: string, field?: string) {
    super(message);
    this.field = field;
  }
}

/** The pool stored nothing, and asks for the share again later (a 503 with Retry-After). */
export class PoolDeferral extends Error {
  override name = 'PoolDeferral';
  readonly retryAfterSeconds: number;

  constructor(message: string, retryAfterSeconds: number) {
    super(message);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
