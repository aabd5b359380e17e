export type InvalidBackupReason =
  | 'empty-file'
  | 'unreadable-archive'
  | 'not-a-backup'
  | 'several-backups'
  | 'unsafe-path'
  | 'too-large'
  | 'newer-version'
  | 'damaged-content'
  | 'count-mismatch'
  | 'missing-image'
  | 'duplicate-record'
  | 'dangling-reference'
  | 'invalid-value';

/** The file itself is at fault. A wrong password and a full disk are different errors. */
export class InvalidBackupError extends Error {
  constructor(
    readonly reason: InvalidBackupReason,
    detail: string,
  ) {
    super(`Invalid backup (${reason}): ${detail}`);
    this.name = 'InvalidBackupError';
  }
}

export class InsufficientStorageError extends Error {
  constructor(readonly missingBytes: number) {
    super(`The operation needs ${missingBytes} more bytes of free storage`);
    this.name = 'InsufficientStorageError';
  }
}
