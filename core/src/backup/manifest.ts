import * as z from 'zod/mini';

import { checkConsistency } from './consistency';
import { BackupRefusal } from './refusal';
import { contentsSchemaV1, type BackupContents } from './schemaV1';

const FORMAT = 'olive-oil-yield-tracker-backup';
const SCHEMA_VERSION = 1;

/** The SHA-256 of the text's UTF-8, in hex. */
type HashText = (text: string) => Promise<string>;

// Every version keeps `format` and `schemaVersion`, so that an older app can say it is too old.
const envelopeSchema = z.looseObject({ format: z.literal(FORMAT) });

export async function writeManifest(contents: BackupContents, hash: HashText) {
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
  if (schemaVersion !== SCHEMA_VERSION) throw new BackupRefusal('invalidValue', 'schemaVersion');

  const parsed = contentsSchemaV1.safeParse(contents);
  if (!parsed.success) {
    throw new BackupRefusal('invalidValue', parsed.error.issues[0]?.path.join('.') || 'contents');
  }
  checkConsistency(parsed.data);
  // Last, because the checks above can say what is wrong, and this one only that something is.
  if (sha256 !== (await hash(JSON.stringify(contents)))) throw new BackupRefusal('damaged');
  return parsed.data;
}

function parsedJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupRefusal('damaged');
  }
}

/** Photos that were already gone from the phone when the backup was made. */
export const missingPhotoCount = ({ millings, photos }: BackupContents) =>
  millings.filter(({ photoName }) => photoName !== null).length - photos.length;
