import { PoolRefusal } from '../pool';
import { causeOfRefusal } from '.';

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
