import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate } from '@/domain/dates/local-date';

export type TabParamList = {
  /** With a date, Calendar moves to its month and opens its day sheet. */
  Calendar: { date: LocalDate } | undefined;
  Analysis: undefined;
  Types: undefined;
  Settings: undefined;
};

export type RootParamList = {
  Home: NavigatorScreenParams<TabParamList> | undefined;
  Day: { date: LocalDate };
  TypeEditor: { typeId?: string };
  TypeEntries: { typeId: string };
  EntryEditor: { entryId: string } | { date: LocalDate; typeId?: string };
  PhotoViewer: { photoPath: string };
  PhotoTimeline: { typeId: string };
  /** `entryIds` can be in either order. */
  PhotoComparison: { typeId: string; entryIds: [string, string] };
  PatternDays: { sourceTypeId: string; targetTypeId: string };
  Reminders: undefined;
  Search: undefined;
  Report: undefined;
  ImportCalendar: undefined;
  ImportEntries: undefined;
  ExportCsv: undefined;
  ExportBackup: undefined;
  RestoreBackup: undefined;
  About: undefined;
  Licences: undefined;
};

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<RootParamList, Name>;

type AppParamList = RootParamList;

// Gives useNavigation its route types.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends AppParamList {}
  }
}
