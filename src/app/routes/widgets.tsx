import { RootStack } from '@/app/root-stack';

export const widgetsRoutes = <RootStack.Group>{null}</RootStack.Group>;
