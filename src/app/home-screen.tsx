import { useLingui } from '@lingui/react/macro';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { AnalysisTab } from '@/features/analysis/analysis-tab';
import { CalendarScreen } from '@/features/calendar/calendar-screen';
import type { TabParamList } from '@/features/shared/routes';

import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function HomeScreen(): ReactElement {
  const { t } = useLingui();
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Calendar" component={CalendarScreen} options={{ title: t`Calendar` }} />
      <Tabs.Screen name="Analysis" component={AnalysisTab} options={{ title: t`Analysis` }} />
    </Tabs.Navigator>
  );
}
