import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootParamList } from '@/features/shared/routes';

export const RootStack = createNativeStackNavigator<RootParamList>();
