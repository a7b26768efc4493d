export type BackupFault =
  | 'notCopied'
  | 'notAZip'
  | 'incomplete'
  | 'foreign'
  | 'severalBackups'
  | 'newerVersion'
  | 'tooManyEntries'
  | 'tooLarge'
  | 'entryTooLarge'
  | 'damaged'
  | 'password'
  | 'compression'
  | 'pathInName'
  | 'invalidValue'
  | 'duplicate'
  | 'brokenReference';

/** A backup that cannot be restored, or written. Nothing has been changed. */
export class BackupRefusal extends Error {
  readonly fault: BackupFault;
  /** For whoever debugs it, never shown: the field at fault, such as "millings.3.date". */
  readonly where: string;

  constructor(fault: BackupFault, where = '') {
    super(`The backup was refused: ${fault} ${where}`.trim());
    this.fault = fault;
    this.where = where;
  }
}

export const isPastALimit = (error: unknown) =>
  error instanceof BackupRefusal &&
  ['tooManyEntries', 'tooLarge', 'entryTooLarge'].includes(error.fault);
