import { useLingui } from '@lingui/react/macro';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import type { LockStatus } from '@/services/app-lock/app-lock';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ScreenFooter } from '@/ui/screen';
import { useColors } from '@/ui/theme';

/** Above every native modal. Screen readers cannot reach what is below it. */
function TopLayer({ children }: { children: ReactNode }): ReactElement {
  // iOS cannot present a Modal from a view controller that already presents one.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  // Android's back button is ignored: it must not navigate the covered screens, or close the activity with a draft.
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => undefined}>
      {children}
    </Modal>
  );
}

interface LockScreenProps {
  status: LockStatus;
  onUnlock: () => void;
  /** Offered only on a device without a passcode. */
  onDisable: () => void;
}

export function LockScreen({ status, onUnlock, onDisable }: LockScreenProps): ReactElement {
  const { t } = useLingui();
  const { background } = useColors();
  const insets = useSafeAreaInsets();
  const hasNoPasscode = status === 'not-enrolled';
  // The keyboard is above every window, and its suggestions reveal typed text.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <TopLayer>
      <View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: background, paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <ScrollView contentContainerStyle={layout.screenContent}>
          {hasNoPasscode ? (
            <EmptyState
              icon="lock-open-variant-outline"
              title={t`Your phone has no screen lock`}
              description={t`App lock needs one. Your entries are safe.`}
            />
          ) : (
            <EmptyState icon="lock-outline" title={t`Pattern Calendar is locked`} />
          )}
          {status === 'failed' && (
            <Notice tone="error" title={t`Couldn't confirm it's you. Please try again.`} />
          )}
        </ScrollView>
        <ScreenFooter>
          {hasNoPasscode && <Button size="large" label={t`Turn off app lock`} onPress={onDisable} />}
          <Button
            size="large"
            variant={hasNoPasscode ? 'text' : 'primary'}
            label={hasNoPasscode ? t`Retry` : t`Unlock`}
            onPress={onUnlock}
          />
        </ScreenFooter>
      </View>
    </TopLayer>
  );
}
