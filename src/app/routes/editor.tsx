import { RootStack } from '@/app/root-stack';

export const editorRoutes = <RootStack.Group>{null}</RootStack.Group>;
