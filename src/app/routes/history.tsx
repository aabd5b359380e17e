import { RootStack } from '@/app/root-stack';

export const historyRoutes = <RootStack.Group>{null}</RootStack.Group>;
