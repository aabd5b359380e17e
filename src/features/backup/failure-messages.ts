import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { InsufficientStorageError, type InvalidBackupReason } from '@/domain/backup/backup-errors';
import { BYTES_PER_MEGABYTE } from '@/domain/backup/backup-layout';
import { useFormat } from '@/i18n/localization-context';
import { isStorageFullError } from '@/services/storage-errors';

export const INVALID_BACKUP_CAUSES: Record<InvalidBackupReason, MessageDescriptor> = {
  'empty-file': msg`The file is empty.`,
  'unreadable-archive': msg`It isn't a zip file, or only part of it was copied.`,
  'not-a-backup': msg`This zip file isn't a Pattern Calendar backup.`,
  'several-backups': msg`This zip file holds more than one backup.`,
  'unsafe-path': msg`It tries to place a file outside the backup.`,
  'too-large': msg`The data is larger than a backup can hold.`,
  'newer-version': msg`It was made by a newer version of the app. Update the app to restore it.`,
  'damaged-content': msg`Part of it was damaged or changed after it was created.`,
  'count-mismatch': msg`It doesn't hold the number of items that it should.`,
  'missing-image': msg`One of its photos is missing.`,
  'duplicate-record': msg`It holds the same item twice.`,
  'dangling-reference': msg`It refers to a type, entry or calendar that it doesn't hold.`,
  'invalid-value': msg`It holds a value that the app can't store.`,
};

/** What to do about a full disk, or null when `error` is something else. */
export function useStorageAdvice(error: Error): string | null {
  const { t } = useLingui();
  const format = useFormat();
  if (error instanceof InsufficientStorageError) {
    const megabytes = format.number(Math.ceil(error.missingBytes / BYTES_PER_MEGABYTE));
    return t`Your phone's storage is too full. Free ${megabytes} MB and try again.`;
  }
  return isStorageFullError(error) ? t`Your phone's storage is full. Free some space and try again.` : null;
}
