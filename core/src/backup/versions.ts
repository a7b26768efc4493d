import type * as z from 'zod/mini';

import type { BackupContents } from './contents';
import { BackupRefusal } from './refusal';
import { contentsSchemaV1 } from './schemaV1';
import { contentsSchemaV2, upgradeToV2 } from './schemaV2';
import { contentsSchemaV3, upgradeToV3 } from './schemaV3';

const step =
  <Contents, Next>(schema: z.ZodMiniType<Contents>, upgrade: (contents: Contents) => Next) =>
  (contents: unknown) => {
    const parsed = schema.safeParse(contents);
    if (parsed.success) return upgrade(parsed.data);
    throw new BackupRefusal('invalidValue', parsed.error.issues[0]?.path.join('.') || 'contents');
  };

/** Step N parses version N by its own frozen schema, and gives the version after it. */
const OLDER_STEPS = [step(contentsSchemaV1, upgradeToV2), step(contentsSchemaV2, upgradeToV3)];
const parseCurrent = step(contentsSchemaV3, (contents): BackupContents => contents);

export const SCHEMA_VERSION = OLDER_STEPS.length + 1;

export function upgradedContents(version: unknown, contents: unknown): BackupContents {
  const isKnown = Number.isInteger(version) && Number(version) >= 1;
  if (!isKnown) throw new BackupRefusal('invalidValue', 'schemaVersion');
  const steps = OLDER_STEPS.slice(Number(version) - 1);
  return parseCurrent(steps.reduce<unknown>((older, upgrade) => upgrade(older), contents));
}
