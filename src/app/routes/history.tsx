import { RootStack } from '@/app/root-stack';
import { SearchScreen } from '@/features/search/search-screen';

export const historyRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="Search" component={SearchScreen} />
  </RootStack.Group>
);
