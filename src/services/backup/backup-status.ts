import { countStoredData, findFirstEntryDateFrom } from '@/database/backup-queries';
import { getSettings } from '@/database/settings-repository';
import type { BackupCounts } from '@/domain/backup/backup-manifest';
import { addDays, countDaysInRange, type LocalDate, MIN_DATE } from '@/domain/dates/local-date';
import { splitDateTime, toLocalDateTime } from '@/domain/dates/local-time';
import type { ServiceContext } from '@/services/service-context';

const BACKUP_DUE_DAYS = 30;

/** True when the entries dated after the last export go back at least 30 days, counting today. */
export async function isBackupDue(context: ServiceContext, today: LocalDate): Promise<boolean> {
  const { lastBackupAt } = await getSettings(context.database);
  const timeZone = context.platform.clock.getTimeZone();
  const lastBackupDate =
    lastBackupAt && splitDateTime(toLocalDateTime(Date.parse(lastBackupAt), timeZone)).date;
  const minDate = lastBackupDate ? addDays(lastBackupDate, 1) : MIN_DATE;
  const startDate = await findFirstEntryDateFrom(context.database, minDate);
  return startDate !== null && countDaysInRange({ startDate, endDate: today }) >= BACKUP_DUE_DAYS;
}

export function loadStoredCounts(context: ServiceContext): Promise<BackupCounts> {
  return countStoredData(context.database);
}
