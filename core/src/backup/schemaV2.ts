import * as z from 'zod/mini';

import {
  contentsSchemaV1,
  day,
  milling as millingV1,
  money,
  province,
  type ContentsV1,
} from './schemaV1';

// Frozen like version 1, which it extends.

const withReceipts = z.extend(z.omit(millingV1, { oilUnit: true }), {
  oilUnit: z.enum(['kg', 'L', 'percent']),
  yieldBasis: z.nullable(z.enum(['weight', 'litres'])),
  oilIs: z.enum(['all', 'takenHome']),
  picking: money,
  oilPrice: money,
  oilPriceUnit: z.enum(['kg', 'L']),
});

const milling = z.extend(withReceipts, {
  unconfirmedShare: z.nullable(
    z.strictObject({
      province,
      date: day,
      season: z.string(),
      olivesKg: z.number(),
      oilKg: z.number(),
    }),
  ),
  shareRefusal: z.nullable(z.enum(['date', 'province', 'weights', 'other'])),
});

const waitingLoad = z.extend(
  z.omit(withReceipts, {
    oilAmount: true,
    shareState: true,
    shareProvince: true,
    shareRemoteId: true,
  }),
  { share: z.boolean() },
);

export const contentsSchemaV2 = z.extend(z.omit(contentsSchemaV1, { millings: true }), {
  millings: z.array(milling),
  waitingLoads: z.array(waitingLoad),
});

export type ContentsV2 = z.infer<typeof contentsSchemaV2>;

export const upgradeToV2 = (contents: ContentsV1): ContentsV2 => ({
  ...contents,
  millings: contents.millings.map((each) => ({
    ...each,
    yieldBasis: null,
    oilIs: 'all',
    picking: null,
    oilPrice: null,
    oilPriceUnit: 'L',
    unconfirmedShare: null,
    shareRefusal: null,
  })),
  waitingLoads: [],
});
