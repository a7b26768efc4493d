import { PoolDeferral, PoolRefusal } from '../pool';
import { causeOfRefusal, NOT_SHARED, shownShareState, unconfirmedAfterFailure } from '.';

const RECORD = {
  province: 'IT-BA',
  date: '2024-11-10',
  season: '2024/25',
  olivesKg: 500,
  oilKg: 80,
};

test.each([
  ['date', 'date'],
  ['season', 'date'],
  ['province', 'province'],
  ['olivesKg', 'weights'],
  ['oilKg', 'weights'],
  ['mill', 'other'],
  [undefined, 'other'],
])('a refusal of the field %s has the cause %s, whatever its message', (field, cause) =>
  expect(causeOfRefusal(new PoolRefusal('date must be a real day', field))).toBe(cause),
);

test.each([
  ['a first try is refused', null, new PoolRefusal('No'), null],
  ['a first try is put off', null, new PoolDeferral('Later', 60), null],
  ['a first try gets no answer', null, new Error('Timed out'), RECORD],
  ['a retry is refused', RECORD, new PoolRefusal('No'), RECORD],
  ['a retry is put off', RECORD, new PoolDeferral('Later', 60), RECORD],
  ['a retry gets no answer', RECORD, new Error('Timed out'), RECORD],
])('what the pool may hold after %s', (_case, unconfirmedShare, error, held) =>
  expect(unconfirmedAfterFailure({ ...NOT_SHARED, unconfirmedShare }, RECORD, error)).toBe(held),
);

test.each(['off', 'pending', 'failed'])(
  '%s is shown only of a share that never left',
  (shareState) => {
    expect(shownShareState({ ...NOT_SHARED, shareState })).toBe(shareState);
    expect(shownShareState({ ...NOT_SHARED, shareState, unconfirmedShare: RECORD })).toBe(
      'unconfirmed',
    );
  },
);
