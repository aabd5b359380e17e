import { NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { Portal } from 'react-native-paper';

import { DaySheetScreen } from '@/features/day-sheet/day-sheet-screen';
import { TypeEditorScreen } from '@/features/record-types/type-editor-screen';
import { TypeEntriesScreen } from '@/features/record-types/type-entries-screen';
import { AboutScreen } from '@/features/settings/about-screen';
import { LicencesScreen } from '@/features/settings/licences-screen';
import { useIsRightToLeft } from '@/i18n/localization-context';
import { createNavigationTheme, useColors } from '@/ui/theme';

import { ExternalRequests } from './external-requests';
import { HomeScreen } from './home-screen';
import { RootStack } from './root-stack';
import { backupRoutes } from './routes/backup';
import { csvRoutes } from './routes/csv';
import { editorRoutes } from './routes/editor';
import { historyRoutes } from './routes/history';
import { patternsRoutes } from './routes/patterns';
import { widgetsRoutes } from './routes/widgets';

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
        <RootStack.Screen
          name="TypeEditor"
          component={TypeEditorScreen}
          options={{ presentation: 'fullScreenModal' }}
        />
        <RootStack.Screen name="TypeEntries" component={TypeEntriesScreen} />
        <RootStack.Screen name="About" component={AboutScreen} />
        <RootStack.Screen name="Licences" component={LicencesScreen} />
        {editorRoutes}
        {patternsRoutes}
        {widgetsRoutes}
        {backupRoutes}
        {csvRoutes}
        {historyRoutes}
      </RootStack.Navigator>
      <ExternalRequests />
    </NavigationContainer>
  );
}
