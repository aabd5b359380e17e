import { createContext, useContext } from 'react';

import type { LocalDate, WeekStart } from '@/domain/dates/local-date';
import type { RecordType } from '@/domain/record-types/record-type';
import type { Settings } from '@/domain/settings/settings';
import { useLocalization } from '@/i18n/localization-context';
import type { ServiceContext } from '@/services/service-context';

/** What every screen needs. It is loaded before the first screen renders, and is always current. */
export interface AppState {
  context: ServiceContext;
  settings: Settings;
  recordTypes: RecordType[];
  today: LocalDate;
  /** Closes the database and replaces the app with the recovery screen. */
  enterRecovery: (error: Error) => void;
}

export const AppStateContext = createContext<AppState | null>(null);

function useAppState(): AppState {
  const appState = useContext(AppStateContext);
  if (!appState) throw new Error('useAppState requires an AppStateContext ancestor');
  return appState;
}

export function useServiceContext(): ServiceContext {
  return useAppState().context;
}

export function useSettings(): Settings {
  return useAppState().settings;
}

export function useToday(): LocalDate {
  return useAppState().today;
}

/** In display order, including archived types. */
export function useRecordTypes(): RecordType[] {
  return useAppState().recordTypes;
}

/** The types that are not archived, in display order. */
export function useActiveRecordTypes(): RecordType[] {
  return useRecordTypes().filter(({ archivedAt }) => archivedAt === null);
}

/** Undefined once the type is deleted. */
export function useRecordType(typeId: string | undefined): RecordType | undefined {
  return useRecordTypes().find(({ id }) => id === typeId);
}

export function useWeekStart(): WeekStart {
  const { preferences } = useLocalization();
  return useSettings().weekStart ?? preferences.weekStart;
}

export function useEnterRecovery(): AppState['enterRecovery'] {
  return useAppState().enterRecovery;
}
