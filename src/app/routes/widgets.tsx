import { RootStack } from '@/app/root-stack';
import { ImportCalendarScreen } from '@/features/calendar-import/import-calendar-screen';

export const widgetsRoutes = <RootStack.Screen name="ImportCalendar" component={ImportCalendarScreen} />;
