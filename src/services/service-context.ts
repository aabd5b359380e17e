import { openDatabase } from '@/database/open-database';
import type { Database } from '@/database/schema';
import type { Platform } from '@/platform/platform';

export type WriteListener = () => void;

/** The first parameter of every service. */
export interface ServiceContext {
  database: Database;
  /** True when this launch created the database. */
  isNewDatabase: boolean;
  platform: Platform;
  /** Called after each commit. */
  writeListeners: Set<WriteListener>;
}

export async function openServiceContext(platform: Platform): Promise<ServiceContext> {
  return { ...(await openDatabase(platform.sqlite)), platform, writeListeners: new Set() };
}
