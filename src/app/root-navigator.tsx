import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';
import { Portal } from 'react-native-paper';

import { ExportBackupScreen } from '@/features/backup/export-backup-screen';
import { RestoreBackupScreen } from '@/features/backup/restore-backup-screen';
import { ImportCalendarScreen } from '@/features/calendar-import/import-calendar-screen';
import { ExportCsvScreen } from '@/features/csv-export/export-csv-screen';
import { DaySheetScreen } from '@/features/day-sheet/day-sheet-screen';
import { EntryEditorScreen } from '@/features/entry-editor/entry-editor-screen';
import { ImportEntriesScreen } from '@/features/entry-import/import-entries-screen';
import { PatternDaysScreen } from '@/features/patterns/pattern-days-screen';
import { PhotoComparisonScreen } from '@/features/photo-timeline/photo-comparison-screen';
import { PhotoTimelineScreen } from '@/features/photo-timeline/photo-timeline-screen';
import { PhotoViewerScreen } from '@/features/photos/photo-viewer-screen';
import { TypeEditorScreen } from '@/features/record-types/type-editor-screen';
import { TypeEntriesScreen } from '@/features/record-types/type-entries-screen';
import { RemindersScreen } from '@/features/reminders/reminders-screen';
import { SearchScreen } from '@/features/search/search-screen';
import { AboutScreen } from '@/features/settings/about-screen';
import { LicencesScreen } from '@/features/settings/licences-screen';
import type { RootParamList } from '@/features/shared/routes';
import { useIsRightToLeft } from '@/i18n/localization-context';
import { createNavigationTheme, useColors } from '@/ui/theme';

import { ExternalRequests } from './external-requests';
import { HomeScreen } from './home-screen';
import { getReportScreen } from './lazy-screens';

const RootStack = createNativeStackNavigator<RootParamList>();

export function RootNavigator(): ReactElement {
  const colors = useColors();
  const theme = useMemo(() => createNavigationTheme(colors), [colors]);
  return (
    <NavigationContainer
      theme={theme}
      direction={useIsRightToLeft() ? 'rtl' : 'ltr'}
      documentTitle={{ enabled: false }}
    >
      <RootStack.Navigator
        screenOptions={{ headerShown: false }}
        // A native modal covers the root portal host, so each screen has its own.
        screenLayout={({ children }) => <Portal.Host>{children}</Portal.Host>}
      >
        <RootStack.Screen name="Home" component={HomeScreen} />
        <RootStack.Screen
          name="Day"
          component={DaySheetScreen}
          options={{ presentation: 'transparentModal', animation: 'none' }}
        />
        {/* These open above the day sheet, where iOS would default to a page sheet, whose offset breaks keyboard avoidance. */}
        <RootStack.Group screenOptions={{ presentation: 'fullScreenModal' }}>
          <RootStack.Screen name="TypeEditor" component={TypeEditorScreen} />
          <RootStack.Screen name="EntryEditor" component={EntryEditorScreen} />
          <RootStack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={{ animation: 'fade' }}
          />
        </RootStack.Group>
        <RootStack.Screen name="TypeEntries" component={TypeEntriesScreen} />
        <RootStack.Screen name="PatternDays" component={PatternDaysScreen} />
        <RootStack.Screen name="Search" component={SearchScreen} />
        <RootStack.Screen name="PhotoTimeline" component={PhotoTimelineScreen} />
        <RootStack.Screen name="PhotoComparison" component={PhotoComparisonScreen} />
        <RootStack.Screen name="Reminders" component={RemindersScreen} />
        <RootStack.Screen name="ImportCalendar" component={ImportCalendarScreen} />
        <RootStack.Screen name="ExportBackup" component={ExportBackupScreen} />
        <RootStack.Screen name="RestoreBackup" component={RestoreBackupScreen} />
        <RootStack.Screen name="Report" getComponent={getReportScreen} />
        <RootStack.Screen name="ExportCsv" component={ExportCsvScreen} />
        <RootStack.Screen name="ImportEntries" component={ImportEntriesScreen} />
        <RootStack.Screen name="About" component={AboutScreen} />
        <RootStack.Screen name="Licences" component={LicencesScreen} />
      </RootStack.Navigator>
      <ExternalRequests />
    </NavigationContainer>
  );
}
