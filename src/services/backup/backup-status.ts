import { countStoredData, findFirstEntryDateFrom } from '@/database/backup-queries';
import { getSettings } from '@/database/settings-repository';
import type { BackupCounts } from '@/domain/backup/backup-manifest';
import { addDays, countDaysInRange, type LocalDate, MIN_DATE } from '@/domain/dates/local-date';
import { type LocalDateTime, splitDateTime, toLocalDateTime } from '@/domain/dates/local-time';
import type { ServiceContext } from '@/services/service-context';

const BACKUP_DUE_DAYS = 30;

export interface BackupStatus {
  lastCreatedAt: LocalDateTime | null;
  /** True when the entries that no backup holds go back at least 30 days. */
  isDue: boolean;
}

export async function loadBackupStatus(context: ServiceContext, today: LocalDate): Promise<BackupStatus> {
  const { lastBackupAt } = await getSettings(context.database);
  const timeZone = context.platform.clock.getTimeZone();
  const lastCreatedAt = lastBackupAt === null ? null : toLocalDateTime(Date.parse(lastBackupAt), timeZone);

  const minDate = lastCreatedAt === null ? MIN_DATE : addDays(splitDateTime(lastCreatedAt).date, 1);
  const startDate = await findFirstEntryDateFrom(context.database, minDate);
  const isDue = startDate !== null && countDaysInRange({ startDate, endDate: today }) >= BACKUP_DUE_DAYS;
  return { lastCreatedAt, isDue };
}

export function loadStoredCounts(context: ServiceContext): Promise<BackupCounts> {
  return countStoredData(context.database);
}
