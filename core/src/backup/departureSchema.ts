import * as z from 'zod/mini';

import { day, province } from './schemaV1';

// Part of version 3, and frozen with it.
export const departureSchema = z.strictObject({
  id: z.string().check(z.regex(/^[\w-]{1,64}$/)),
  shareProvince: province,
  shareRemoteId: z.nullable(z.string()),
  unconfirmedShare: z.nullable(
    z.strictObject({
      province,
      date: day,
      season: z.string(),
      olivesKg: z.number(),
      oilKg: z.number(),
    }),
  ),
});
