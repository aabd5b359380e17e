import { type ReactElement, type ReactNode, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { Platform } from '@/platform/platform';
import { layout } from '@/ui/layout';

const INSETS = { top: 32, right: 0, bottom: 16, left: 0 };
const FRAME = { x: 0, y: 0, width: window.innerWidth, height: window.innerHeight };

/** Gives the app a phone's safe areas and layout direction. */
export function PhoneFrame({
  platform,
  children,
}: {
  platform: Platform;
  children: ReactNode;
}): ReactElement {
  const isRightToLeft = useSyncExternalStore(
    (onChange) => platform.lifecycle.subscribe(onChange),
    () => platform.locale.getPreferences().isRightToLeft,
  );
  return (
    <SafeAreaFrameContext value={FRAME}>
      <SafeAreaInsetsContext value={INSETS}>
        <View {...{ dir: isRightToLeft ? 'rtl' : 'ltr' }} style={layout.fill}>
          {children}
        </View>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
