import * as z from 'zod/mini';

import { isRealDay } from '../calendar';
import { cellarToV3 } from './cellarToV3';
import { departureSchema } from './departureSchema';
import { day, province } from './schemaV1';
import { contentsSchemaV2, type ContentsV2 } from './schemaV2';

// Frozen like the versions that it extends.

const v2 = contentsSchemaV2.shape;

const feeBasis = z.enum(['total', 'per100Kg', 'perKg', 'perOilKg']);

const milling = z.extend(v2.millings.def.element, { feeBasis, oilDate: z.nullable(day) });

const waitingLoad = z.extend(v2.waitingLoads.def.element, {
  feeBasis,
  shareProvince: z.nullable(province),
});

const container = z.extend(v2.containers.def.element, {
  earlierMarks: z.string().check(z.refine((days) => !days || days.split(' ').every(isRealDay))),
});

// From this version on, the amount of an `adjust` is the level measured.
const movement = z.extend(v2.movements.def.element, {
  fillsFor: v2.movements.def.element.shape.millingId,
});

export const contentsSchemaV3 = z.extend(contentsSchemaV2, {
  containers: z.array(container),
  millings: z.array(milling),
  waitingLoads: z.array(waitingLoad),
  movements: z.array(movement),
  departures: z._default(z.array(departureSchema), []),
});

export type ContentsV3 = z.infer<typeof contentsSchemaV3>;

export const upgradeToV3 = (contents: ContentsV2): ContentsV3 => ({
  ...contents,
  ...cellarToV3(contents),
  waitingLoads: contents.waitingLoads.map((load) => ({ ...load, shareProvince: null })),
  departures: [],
});
