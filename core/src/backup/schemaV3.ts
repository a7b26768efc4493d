import type * as z from 'zod/mini';

import { contentsSchemaV2, type ContentsV2 } from './schemaV2';

export const contentsSchemaV3 = contentsSchemaV2;

export const upgradeToV3 = (contents: ContentsV2): z.infer<typeof contentsSchemaV3> => contents;
