import { replaceHolidays } from '@/database/holiday-repository';
import type { Database } from '@/database/schema';
import { getSettings, updateSettings } from '@/database/settings-repository';
import { MILLISECONDS_PER_DAY } from '@/domain/dates/local-date';
import { type Holiday, type HolidayLocation, listHolidayYears } from '@/domain/holidays/holiday';
import type { Settings } from '@/domain/settings/settings';
import { commitWrite } from '@/services/commit-write';
import { getTimestamp } from '@/services/current-time';
import type { ServiceContext } from '@/services/service-context';

const MAX_AGE_MILLISECONDS = 30 * MILLISECONDS_PER_DAY;

export function getHolidayLocation({ holidayCountry, holidayRegion }: Settings): HolidayLocation {
  return { country: holidayCountry, region: holidayRegion };
}

async function isCurrentLocation(database: Database, { country, region }: HolidayLocation): Promise<boolean> {
  const { holidayCountry, holidayRegion } = await getSettings(database);
  return holidayCountry === country && holidayRegion === region;
}

/** Null when the source fails. */
async function readHolidays(
  { platform }: ServiceContext,
  { country, region }: HolidayLocation,
): Promise<Holiday[] | null> {
  if (country === null) return [];
  const holidays: Holiday[] = [];
  try {
    for (const year of listHolidayYears())
      holidays.push(...(await platform.holidaySource.getHolidays(country, region, year)));
    return holidays;
  } catch {
    return null;
  }
}

async function storeHolidays(
  transaction: Database,
  holidays: Holiday[] | null,
  { platform }: ServiceContext,
): Promise<void> {
  if (holidays === null) return updateSettings(transaction, { holidaySyncFailed: true });
  await replaceHolidays(transaction, holidays);
  await updateSettings(transaction, {
    holidaySyncFailed: false,
    holidaysSyncedAt: getTimestamp(platform.clock),
  });
}

/** Reads the chosen location's holidays again. When the source fails, the cached ones stay and the failure is recorded. */
async function syncHolidays(context: ServiceContext): Promise<void> {
  const settings = await getSettings(context.database);
  const location = getHolidayLocation(settings);
  const holidays = await readHolidays(context, location);
  // Every write starts a stale check, so recording a repeated failure would loop.
  if (holidays === null && settings.holidaySyncFailed) return;
  await commitWrite(context, async (transaction) => {
    if (await isCurrentLocation(transaction, location)) await storeHolidays(transaction, holidays, context);
  });
}

export async function syncHolidaysIfStale(context: ServiceContext): Promise<void> {
  const { holidayCountry, holidaysSyncedAt } = await getSettings(context.database);
  const age =
    holidaysSyncedAt === null
      ? Infinity
      : context.platform.clock.getEpochMilliseconds() - Date.parse(holidaysSyncedAt);
  if (holidayCountry !== null && age > MAX_AGE_MILLISECONDS) await syncHolidays(context);
}

/** Saves `location` and its holidays, together with `otherChanges`. */
export async function saveHolidayLocation(
  context: ServiceContext,
  location: HolidayLocation,
  otherChanges: Partial<Settings> = {},
): Promise<void> {
  const holidays = await readHolidays(context, location);
  await commitWrite(context, async (transaction) => {
    if (!(await isCurrentLocation(transaction, location))) {
      // Another location's holidays are wrong here, even when the new ones could not be read.
      await replaceHolidays(transaction, []);
      await updateSettings(transaction, { holidaysSyncedAt: null });
    }
    await updateSettings(transaction, {
      ...otherChanges,
      holidayCountry: location.country,
      holidayRegion: location.region,
    });
    await storeHolidays(transaction, holidays, context);
  });
}

export function finishSetup(context: ServiceContext, location: HolidayLocation): Promise<void> {
  return saveHolidayLocation(context, location, { onboarded: true });
}
