import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useFormat } from '@/i18n/localization-context';

import { Button } from './button';
import { layout } from './layout';
import { Meter } from './meter';
import { Text } from './text';
import { useColors } from './theme';
import { SPACING } from './tokens';

interface ProgressStateProps {
  title: string;
  /** From 0 to 1. Without it, a spinner is shown. */
  ratio?: number;
  onCancel?: () => void;
}

/** Long work, with Cancel. */
export function ProgressState({ title, ratio, onCancel }: ProgressStateProps): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const { text } = useColors();
  return (
    <View style={styles.container}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuetext={ratio === undefined ? undefined : format.percent(ratio)}
        style={styles.progress}
      >
        <Text variant="subheading" style={layout.centerText}>
          {title}
        </Text>
        {ratio === undefined ? <ActivityIndicator size="large" color={text} /> : <Meter ratio={ratio} />}
      </View>
      {onCancel && <Button variant="secondary" label={t`Cancel`} onPress={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xl,
  },
  progress: { alignSelf: 'stretch', gap: SPACING.lg },
});
