import { draftOf, EURO } from '../../test/sharedCases';
import { readDraft, unusualFeeOf } from '.';

const entryOf = (texts) => readDraft(draftOf(texts), 'en', EURO).partialEntry;

function verdictOn(texts, currencyCode, latest) {
  const fee = unusualFeeOf(entryOf(texts), { currencyCode, latest: latest && entryOf(latest) });
  return fee && [fee.side, fee.perKg, ...fee.fixes.map(({ kind, paid }) => `${kind} ${paid}`)];
}

const LOAD = { olives: '500', oil: '80' };

test.each([
  [{ ...LOAD, feeBasis: 'per100Kg', millFee: '1850' }, ['high', '18.50', 'cents 92.50']],
  [{ ...LOAD, millFee: '6000' }, ['high', '12.00', 'cents 60.00']],
  [{ ...LOAD, millFee: '1500' }, null],
  [{ olives: '40', millFee: '500' }, null],
  [{ olives: '40', millFee: '500.01' }, ['high', '12.50', 'cents 5.00']],
  [
    { olives: '22', feeBasis: 'perKg', millFee: '46' },
    ['high', '46.00', 'cents 10.12', 'total 46.00', 'per100Kg 10.12'],
  ],
  // All four other meanings are usual here.
  [
    { olives: '100', oil: '16', feeBasis: 'perKg', millFee: '15', minimumFee: '20' },
    ['high', '15.00', 'cents 20.00', 'total 15.00', 'per100Kg 20.00'],
  ],
  [{ ...LOAD, feeBasis: 'perOilKg', millFee: '18.75' }, null],
  [
    { ...LOAD, feeBasis: 'perOilKg', millFee: '95' },
    ['high', '15.20', 'cents 76.00', 'total 95.00', 'per100Kg 475.00'],
  ],
  [{ olives: '500', feeBasis: 'perOilKg', millFee: '95' }, null],
  [{ olives: '500', millFee: '18' }, ['low', '0.04', 'per100Kg 90.00']],
  [{ olives: '500', millFee: '18', millSharePercent: '10' }, null],
  [
    { olives: '500', feeBasis: 'per100Kg', millFee: '0.16', minimumFee: '90' },
    ['low', '0.002', 'perKg 90.00'],
  ],
  [{ feeBasis: 'perKg', millFee: '3.0001' }, ['high', '3.0001']],
  [
    { feeBasis: 'perKg', millFee: '16' },
    ['high', '16.00', 'cents undefined', 'per100Kg undefined'],
  ],
  [{ olives: '500', millFee: '24.99' }, ['low', '0.04998', 'per100Kg 124.95']],
  [{ olives: '500', millFee: '25' }, null],
  [{ olives: '500', feeBasis: 'perKg', millFee: '3' }, null],
  [{ olives: '500', millFee: '0' }, null],
])('%j is judged %j in euros, whatever came before, and not in a first lira', (texts, expected) => {
  expect(verdictOn(texts, 'EUR', { feeBasis: 'perKg', millFee: '900' })).toEqual(expected);
  expect(verdictOn(texts, 'TRY')).toBeNull();
});

test.each([
  [{ feeBasis: 'perKg', millFee: '39.99' }, null],
  [{ feeBasis: 'perKg', millFee: '40' }, ['high', '40.00', 'perOilKg 3200.00']],
  [
    { feeBasis: 'perKg', millFee: '450' },
    ['high', '450.00', 'cents 2250.00', 'total 450.00', 'per100Kg 2250.00'],
  ],
  [{ millFee: '201' }, null],
  [{ millFee: '5' }, ['low', '0.01', 'perKg 2500.00', 'perOilKg 400.00']],
])('after 4 lira for each kg of olives, %j is judged %j', (texts, expected) => {
  const latest = { olives: '500', oil: '100', feeBasis: 'perOilKg', millFee: '20' };
  expect(verdictOn({ ...LOAD, ...texts }, 'TRY', latest)).toEqual(expected);
});
