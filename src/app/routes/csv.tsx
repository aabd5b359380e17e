import { RootStack } from '@/app/root-stack';

export const csvRoutes = <RootStack.Group>{null}</RootStack.Group>;
