import { RootStack } from '@/app/root-stack';

export const backupRoutes = <RootStack.Group>{null}</RootStack.Group>;
