import { useLingui } from '@lingui/react/macro';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CalendarScreen } from '@/features/calendar/calendar-screen';
import { TypesScreen } from '@/features/record-types/types-screen';
import { SettingsScreen } from '@/features/settings/settings-screen';
import { SetupScreen } from '@/features/setup/setup-screen';
import { useSettings } from '@/features/shared/app-state';
import type { TabParamList } from '@/features/shared/routes';

import { getAnalysisNavigator } from './lazy-screens';
import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function HomeScreen(): ReactElement {
  const { t } = useLingui();
  if (!useSettings().onboarded) return <SetupScreen />;
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Calendar" component={CalendarScreen} options={{ title: t`Calendar` }} />
      <Tabs.Screen name="Analysis" getComponent={getAnalysisNavigator} options={{ title: t`Analysis` }} />
      <Tabs.Screen name="Types" component={TypesScreen} options={{ title: t`Types` }} />
      <Tabs.Screen name="Settings" component={SettingsScreen} options={{ title: t`Settings` }} />
    </Tabs.Navigator>
  );
}
