import { listEntryContents } from '@/database/entry-content-queries';
import { listRecordTypes } from '@/database/record-type-repository';
import { getToday } from '@/services/current-time';
import { getTemporaryDirectory } from '@/services/directories';
import type { ServiceContext } from '@/services/service-context';

export async function createCsvText(
  { database }: ServiceContext,
  typeIds: readonly string[],
): Promise<string> {
  const { formatCsvExport } = await import('@/domain/csv/format-csv-export');
  return formatCsvExport(await listRecordTypes(database), await listEntryContents(database, typeIds));
}

/** Writes the types' entries to a CSV file and opens the share sheet. The next launch deletes the file. */
export async function exportCsv(context: ServiceContext, typeIds: readonly string[]): Promise<void> {
  const { clock, files, shareSheet } = context.platform;
  const directory = getTemporaryDirectory(files);
  const uri = `${directory}/pattern-calendar-${getToday(clock)}.csv`;
  await files.createDirectory(directory);
  await files.writeText(uri, await createCsvText(context, typeIds));
  await shareSheet.shareFile(uri, 'text/csv');
}
