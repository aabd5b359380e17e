import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/app';
import { openRuntime } from '@/app/runtime';
import { createWidgetTaskHandler } from '@/features/widgets/widget-task-handler';
import { excludeDataFromCloudBackup } from '@/platform/expo/cloud-backup';
import { createExpoPlatform } from '@/platform/expo/create-expo-platform';
import { registerNotificationTask } from '@/platform/expo/notification-scheduler';
import { handleNotificationResponse } from '@/services/reminders/handle-notification-response';
import { runInBackground } from '@/services/run-in-background';

const platform = createExpoPlatform();

void runInBackground('keep splash screen', preventAutoHideAsync);
void runInBackground('exclude data from cloud backup', () => excludeDataFromCloudBackup(platform.files));

// Android can start either task with no activity and no React tree.
platform.widgets.registerTaskHandler(createWidgetTaskHandler(platform, () => openRuntime(platform)));
void runInBackground('register notification task', () =>
  registerNotificationTask(async (response) => {
    const { context, syncDevice } = await openRuntime(platform);
    await handleNotificationResponse(context, response);
    // The system can end the process when the task resolves.
    await syncDevice();
  }),
);

registerRootComponent(() =>
  createElement(SafeAreaProvider, { initialMetrics: initialWindowMetrics }, createElement(App, { platform })),
);
