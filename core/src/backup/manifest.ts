import * as z from 'zod/mini';

import { checkConsistency } from './consistency';
import type { BackupContents } from './contents';
import { BackupRefusal } from './refusal';
import type { ContentsV3 } from './schemaV3';
import { SCHEMA_VERSION, upgradedContents } from './versions';

const FORMAT = 'olive-oil-yield-tracker-backup';

/** The SHA-256 of the text's UTF-8, in hex. */
type HashText = (text: string) => Promise<string>;

// Every version keeps `format` and `schemaVersion`, so that an older app can say it is too old.
const envelopeSchema = z.looseObject({ format: z.literal(FORMAT) });

function checkedContents(version: unknown, contents: unknown): BackupContents {
  const upgraded = upgradedContents(version, contents);
  checkConsistency(upgraded);
  return upgraded;
}

/** Throws a BackupRefusal rather than write what a restore would refuse. */
export async function writeManifest(contents: BackupContents, hash: HashText) {
  // The type check fails here when the app can store a value that the format cannot.
  checkedContents(SCHEMA_VERSION, contents satisfies ContentsV3);
  const sha256 = await hash(JSON.stringify(contents));
  return JSON.stringify({ format: FORMAT, schemaVersion: SCHEMA_VERSION, sha256, contents });
}

/** Throws a BackupRefusal unless every record can be restored as it stands. */
export async function readManifest(text: string, hash: HashText): Promise<BackupContents> {
  const envelope = envelopeSchema.safeParse(parsedJson(text));
  if (!envelope.success) throw new BackupRefusal('foreign');
  const { schemaVersion, sha256, contents } = envelope.data;
  if (typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION) {
    throw new BackupRefusal('newerVersion');
  }
  const checked = checkedContents(schemaVersion, contents);
  // Last, because the checks above can say what is wrong, and this one only that something is.
  if (sha256 !== (await hash(JSON.stringify(contents)))) throw new BackupRefusal('damaged');
  return checked;
}

function parsedJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupRefusal('damaged');
  }
}
