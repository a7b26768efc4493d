export type BackupFault =
  | 'notAZip'
  | 'incomplete'
  | 'foreign'
  | 'severalBackups'
  | 'newerVersion'
  | 'tooManyEntries'
  | 'tooLarge'
  | 'entryTooLarge'
  | 'damaged'
  | 'damagedPhoto'
  | 'pathInName'
  | 'invalidValue'
  | 'duplicate'
  | 'brokenReference';

/** A backup that cannot be restored, or written. Nothing has been changed. */
export class BackupRefusal extends Error {
  readonly fault: BackupFault;
  /** The field or file at fault, such as "millings.3.date"; empty if it is the whole backup. */
  readonly where: string;

  constructor(fault: BackupFault, where = '') {
    super(`The backup was refused: ${fault} ${where}`.trim());
    this.fault = fault;
    this.where = where;
  }
}
