import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';

import { getYearMonth, type YearMonth } from '@/domain/dates/year-month';
import { useToday } from '@/features/shared/app-state';

import { OverviewScreen } from './overview-screen';
import { TypeDetailScreen } from './type-detail/type-detail-screen';

const Stack = createNativeStackNavigator<{ Overview: undefined; TypeDetail: { typeId: string } }>();

/** Both screens show the same month. */
export function AnalysisNavigator(): ReactElement {
  const currentMonth = getYearMonth(useToday());
  // Null follows the current month, also past midnight.
  const [selectedMonth, setSelectedMonth] = useState<YearMonth | null>(null);
  const monthProps = {
    month: selectedMonth ?? currentMonth,
    onChangeMonth: (month: YearMonth) => setSelectedMonth(month === currentMonth ? null : month),
  };
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Overview">
        {({ navigation }) => (
          <OverviewScreen
            {...monthProps}
            onOpenType={(typeId) => navigation.navigate('TypeDetail', { typeId })}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="TypeDetail">
        {({ route }) => <TypeDetailScreen {...monthProps} typeId={route.params.typeId} />}
      </Stack.Screen>
    </Stack.Navigator>
  );
}
