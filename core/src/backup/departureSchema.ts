import * as z from 'zod/mini';

import { province } from './schemaV1';
import { contentsSchemaV2 } from './schemaV2';

// Part of version 3, and frozen with it.
export const departureSchema = z.extend(
  z.pick(contentsSchemaV2.shape.millings.def.element, {
    id: true,
    shareRemoteId: true,
    unconfirmedShare: true,
  }),
  { shareProvince: province },
);
