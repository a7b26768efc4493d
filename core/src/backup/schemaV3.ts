import * as z from 'zod/mini';

import { province } from './schemaV1';
import { contentsSchemaV2, type ContentsV2 } from './schemaV2';

// Frozen like the versions that it extends.

const v2 = contentsSchemaV2.shape;

const feeBasis = z.enum(['total', 'per100Kg', 'perKg', 'perOilKg']);

const milling = z.extend(v2.millings.def.element, { feeBasis });

const waitingLoad = z.extend(v2.waitingLoads.def.element, {
  feeBasis,
  shareProvince: z.nullable(province),
});

export const contentsSchemaV3 = z.extend(contentsSchemaV2, {
  millings: z.array(milling),
  waitingLoads: z.array(waitingLoad),
});

export type ContentsV3 = z.infer<typeof contentsSchemaV3>;

export const upgradeToV3 = (contents: ContentsV2): ContentsV3 => ({
  ...contents,
  waitingLoads: contents.waitingLoads.map((load) => ({ ...load, shareProvince: null })),
});
