import { RootStack } from '@/app/root-stack';
import { PatternDaysScreen } from '@/features/patterns/pattern-days-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      PatternDays: { sourceTypeId: string; targetTypeId: string };
    }
  }
}

export const patternsRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="PatternDays" component={PatternDaysScreen} />
  </RootStack.Group>
);
