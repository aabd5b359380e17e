import { RootStack } from '@/app/root-stack';

export const patternsRoutes = <RootStack.Group>{null}</RootStack.Group>;
