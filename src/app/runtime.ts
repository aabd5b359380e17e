import { refreshWidgets } from '@/features/widgets/refresh-widgets';
import { loadLocalization, type Localization } from '@/i18n/localization';
import type { Platform } from '@/platform/platform';
import { coalesceRuns } from '@/services/coalesce-runs';
import { syncHolidaysIfStale } from '@/services/holidays/sync-holidays';
import { reconcileReminders } from '@/services/reminders/reconcile-reminders';
import { runInBackground } from '@/services/run-in-background';
import { openServiceContext, type ServiceContext } from '@/services/service-context';

/** What the screens, the widget task and the notification task share. It needs no React tree. */
export interface Runtime {
  context: ServiceContext;
  getLocalization(): Promise<Localization>;
  /** Brings widgets, notifications and holidays up to date with the database. It never rejects. */
  syncDevice(): Promise<void>;
}

const runtimes = new WeakMap<Platform, Promise<Runtime>>();
const localizations = new WeakMap<Platform, { key: string; localization: Promise<Localization> }>();

/** Resolves to the same object until the device's locale preferences change. */
export function getLocalization(platform: Platform): Promise<Localization> {
  const preferences = platform.locale.getPreferences();
  const key = JSON.stringify(preferences);
  const cached = localizations.get(platform);
  if (cached?.key === key) return cached.localization;
  const localization = loadLocalization(preferences);
  localizations.set(platform, { key, localization });
  return localization;
}

async function createRuntime(platform: Platform): Promise<Runtime> {
  const context = await openServiceContext(platform);
  const syncDevice = coalesceRuns(async () => {
    await Promise.all([
      runInBackground('refresh widgets', async () =>
        refreshWidgets(context, await getLocalization(platform)),
      ),
      runInBackground('reconcile reminders', async () =>
        reconcileReminders(context, (await getLocalization(platform)).i18n),
      ),
      runInBackground('sync holidays', () => syncHolidaysIfStale(context)),
    ]);
  });
  context.writeListeners.add(() => void syncDevice());
  return { context, getLocalization: () => getLocalization(platform), syncDevice };
}

/** Opens the database once per process. After a failure, the next call tries again. */
export function openRuntime(platform: Platform): Promise<Runtime> {
  let runtime = runtimes.get(platform);
  if (!runtime) {
    runtime = createRuntime(platform);
    runtime.catch(() => runtimes.delete(platform));
    runtimes.set(platform, runtime);
  }
  return runtime;
}

/** Closes the database, so that recovery can move its files. The next `openRuntime` opens it again. */
export async function closeRuntime({ context }: Runtime): Promise<void> {
  runtimes.delete(context.platform);
  await context.database.destroy();
}
