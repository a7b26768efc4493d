import { sharedCases } from '../../test/sharedCases';

test.each(sharedCases)('$title', ({ run, expected }) => {
  expect(run()).toEqual(expected);
});
