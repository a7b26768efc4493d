import { PoolDeferral, PoolRefusal, type SharedRecord } from '../pool';

export type RefusalCause = 'date' | 'province' | 'weights' | 'other';

export interface Sharing {
  shareState: 'off' | 'pending' | 'sent' | 'failed';
  /** Null while sharing is off. */
  shareProvince: string | null;
  shareRemoteId: string | null;
  /** A record that left and got no answer. The pool may hold it, so only it can ever be sent. */
  unconfirmedShare: SharedRecord | null;
  /** Why the pool refused, while the share is failed. */
  shareRefusal: RefusalCause | null;
}

export const NOT_SHARED: Sharing = {
  shareState: 'off',
  shareProvince: null,
  shareRemoteId: null,
  unconfirmedShare: null,
  shareRefusal: null,
};

/** A share that has left: it is sent, unless it is unconfirmed. This outlives the milling with its `id`. */
export interface Departure extends Pick<Sharing, 'shareRemoteId' | 'unconfirmedShare'> {
  id: string;
  shareProvince: string;
}

const asSent = ({ shareProvince, shareRemoteId }: Sharing | Departure): Sharing => ({
  ...NOT_SHARED,
  shareState: 'sent',
  shareProvince,
  shareRemoteId,
});

/** Of a milling that comes back, by a restore or from a waiting load. It sends nothing by itself. */
export function sharingOf(departure: Departure | undefined): Sharing {
  if (!departure) return NOT_SHARED;
  const { unconfirmedShare } = departure;
  return unconfirmedShare ? { ...NOT_SHARED, unconfirmedShare } : asSent(departure);
}

/** `province` is null where the grower has sharing switched off for this milling. */
export function sharingAfterSave(before: Sharing | null, province: string | null): Sharing {
  if (before?.shareState === 'sent') return asSent(before);
  const unconfirmedShare = before?.unconfirmedShare ?? null;
  const isOn = province !== null || (unconfirmedShare !== null && before?.shareState !== 'off');
  if (!isOn) return { ...NOT_SHARED, unconfirmedShare };
  return {
    ...NOT_SHARED,
    shareState: 'pending',
    shareProvince: unconfirmedShare?.province ?? province,
    unconfirmedShare,
  };
}

/** What the pool may hold after a failed request. Its own no speaks for this request, not for an earlier one. */
export const unconfirmedAfterFailure = (before: Sharing, sent: SharedRecord, error: unknown) =>
  error instanceof PoolRefusal || error instanceof PoolDeferral ? before.unconfirmedShare : sent;

/** Whether it is waiting, refused or switched off matters less than that the pool may hold it. */
export const shownShareState = ({ shareState, unconfirmedShare }: Sharing) =>
  unconfirmedShare ? 'unconfirmed' : shareState;

export const shownProvince = ({ shareProvince, unconfirmedShare }: Sharing) =>
  unconfirmedShare?.province ?? shareProvince;

const CAUSE_OF_FIELD = new Map<string | undefined, RefusalCause>([
  ['date', 'date'],
  ['season', 'date'],
  ['province', 'province'],
  ['olivesKg', 'weights'],
  ['oilKg', 'weights'],
]);

export const causeOfRefusal = ({ field }: PoolRefusal) => CAUSE_OF_FIELD.get(field) ?? 'other';
