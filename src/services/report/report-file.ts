import type { DateRange } from '@/domain/dates/local-date';
import { MAX_REPORT_BYTES, ReportLimitError } from '@/domain/report/report-limits';
import type { PageLayout } from '@/platform/printer';
import { getPhotoUri, getTemporaryDirectory } from '@/services/directories';
import type { ServiceContext } from '@/services/service-context';

export const PAGE_MARGIN_POINTS = 40;

/** About 280 pixels to the inch at the printed size. */
const MAX_PHOTO_SIDE = 640;

const A4: PageLayout = { width: 595, height: 842, margin: PAGE_MARGIN_POINTS };
const LETTER: PageLayout = { width: 612, height: 792, margin: PAGE_MARGIN_POINTS };
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

/** A downscaled copy as a data URI, because iOS cannot print local files. Null when the photo is unreadable. */
export async function encodePhoto({ platform }: ServiceContext, photoPath: string): Promise<string | null> {
  const { files, printer } = platform;
  const copyUri = await printer
    .downscalePhoto(getPhotoUri(files, photoPath), MAX_PHOTO_SIDE)
    .catch(() => null);
  if (copyUri === null) return null;
  try {
    return `data:image/jpeg;base64,${await files.readBase64(copyUri)}`;
  } finally {
    await files.delete(copyUri);
  }
}

/** Prints `html` on the paper of the device's region. Resolves to the URI of the PDF, which the next launch deletes. */
export async function printReport(
  { platform }: ServiceContext,
  html: string,
  range: DateRange,
): Promise<string> {
  if (new TextEncoder().encode(html).length > MAX_REPORT_BYTES) throw new ReportLimitError('bytes');

  const { files, locale, printer } = platform;
  // A directory per report, because another app can still be reading an earlier file of the same name.
  const directory = `${getTemporaryDirectory(files)}/reports/${platform.createUuid()}`;
  const uri = `${directory}/pattern-calendar-${range.startDate}-to-${range.endDate}.pdf`;
  const pageLayout = LETTER_REGIONS.includes(locale.getPreferences().regionCode ?? '') ? LETTER : A4;
  await files.createDirectory(directory);
  await files.move(await printer.printToFile(html, pageLayout), uri);
  return uri;
}
