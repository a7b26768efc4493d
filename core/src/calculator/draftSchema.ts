import * as z from 'zod/mini';

import type { MillingDraft } from './draft';
import { FEE_BASES, OIL_UNITS } from './entry';

const typedAmount = z.object({ text: z.string(), chosen: z.optional(z.string()) });

export const draftSchema: z.ZodMiniType<MillingDraft> = z.object({
  olives: typedAmount,
  oil: typedAmount,
  unit: z.enum(OIL_UNITS),
  feeBasis: z.enum(FEE_BASES),
  millFee: typedAmount,
  minimumFee: typedAmount,
  transport: typedAmount,
  other: typedAmount,
  millSharePercent: typedAmount,
});
