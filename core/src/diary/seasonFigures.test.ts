import { visitOf } from '../../test/visits';
import { seasonCosts } from '.';

const litres = (oil, costs) => visitOf({ oil, unit: 'L', ...costs });

test.each([
  ['no costs', [litres('100')], []],
  [
    'money alone',
    [litres('100', { millFee: '90', picking: '60' }), litres('50')],
    [{ millingCount: 1, totalCost: '150.00', costPerLitre: '1.50' }],
  ],
  [
    'oil alone',
    [litres('100', { millSharePercent: '12' })],
    [{ millingCount: 1, keptL: '12.0', takeHomeL: '88.0' }],
  ],
  [
    'both',
    [litres('100', { millFee: '150' }), litres('100', { millSharePercent: '20' })],
    [
      {
        millingCount: 2,
        totalCost: '150.00',
        costPerLitre: '0.83',
        keptL: '20.0',
        takeHomeL: '180.0',
      },
    ],
  ],
  [
    'two currencies',
    [litres('100', { millFee: '50' }), litres('50', { millFee: '2000', currency: 'TRY' })],
    [
      { millingCount: 1, totalCost: '50.00', costPerLitre: '0.50' },
      { currency: 'TRY', millingCount: 1, totalCost: '2000.00', costPerLitre: '40.00' },
    ],
  ],
])('a season paid with %s', (_how, millings, expected) => {
  expect(seasonCosts(millings)).toEqual(expected.map((cost) => ({ currency: 'EUR', ...cost })));
});
