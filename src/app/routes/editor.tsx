import { RootStack } from '@/app/root-stack';
import { EntryEditorScreen } from '@/features/entry-editor/entry-editor-screen';
import { PhotoViewerScreen } from '@/features/photos/photo-viewer-screen';
import { RemindersScreen } from '@/features/reminders/reminders-screen';

// Above the day sheet, iOS would otherwise present a page sheet, whose offset breaks keyboard avoidance.
export const editorRoutes = (
  <RootStack.Group>
    <RootStack.Screen
      name="EntryEditor"
      component={EntryEditorScreen}
      options={{ presentation: 'fullScreenModal' }}
    />
    <RootStack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ presentation: 'fullScreenModal', animation: 'fade' }}
    />
    <RootStack.Screen name="Reminders" component={RemindersScreen} />
  </RootStack.Group>
);
