import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { QuickEntryChips } from '@/features/quick-entry/quick-entry-chips';
import { useQuickEntry } from '@/features/quick-entry/use-quick-entry';
import { useActiveRecordTypes, useToday } from '@/features/shared/app-state';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Illustration } from '@/ui/illustration';
import { layout } from '@/ui/layout';
import { COMPACT_FONT_SCALE, Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

export function LogTodayBar(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const today = useToday();
  const { logType, feedback } = useQuickEntry();
  const hasActiveTypes = useActiveRecordTypes().length > 0;
  const openTypeEditor = (): void => navigation.navigate('TypeEditor', {});

  if (!hasActiveTypes) {
    return (
      <Card style={styles.prompt}>
        <View style={[layout.row, layout.stack]}>
          <Illustration scale={0.6} />
          <Text
            variant="subheading"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={layout.fill}
          >{t`Create a type to start logging`}</Text>
        </View>
        <Button icon="plus" size="compact" label={t`Create a type`} onPress={openTypeEditor} />
      </Card>
    );
  }
  return (
    <View>
      <View style={styles.feedback}>{feedback}</View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[layout.row, styles.chips]}
      >
        <Text
          variant="caption"
          tone="secondaryText"
          maxFontSizeMultiplier={1}
          style={styles.title}
        >{t`Log today`}</Text>
        <QuickEntryChips date={today} onPress={logType} />
        <IconButton icon="plus" label={t`Create a type`} onPress={openTypeEditor} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { margin: SPACING.sm },
  // It floats over the grid, which therefore keeps its size.
  feedback: { position: 'absolute', bottom: '100%', start: SPACING.md, end: SPACING.md, gap: SPACING.sm },
  chips: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  title: { maxWidth: 76 },
});
