import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecordType } from '@/domain/record-types/record-type';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { COMPACT_FONT_SCALE, Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';
import { TypeMarker } from '@/ui/type-marker';

import { GroupFigure } from './group-figure';
import { type PatternWithTypes, usePatternText } from './use-pattern-text';

function TypeTag({ recordType }: { recordType: RecordType }): ReactElement {
  const { outline } = useColors();
  return (
    <View style={[layout.row, styles.tag, { borderColor: outline }]}>
      <TypeMarker marker={recordType} size={15} />
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={layout.shrink}
      >
        {recordType.name}
      </Text>
    </View>
  );
}

export function PatternCard(props: PatternWithTypes): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { sentence } = usePatternText(props);
  const { sourceTypeId, targetTypeId, lagDays } = props.pattern;
  const buttonLabel = t`See the days`;
  return (
    <Card style={styles.card}>
      <View aria-hidden style={layout.wrap}>
        <TypeTag recordType={props.sourceType} />
        <Icon name={lagDays === 0 ? 'plus' : 'arrow-right'} size={18} />
        <TypeTag recordType={props.targetType} />
      </View>
      <Text variant="subheading" role="heading">
        {sentence}
      </Text>
      <GroupFigure {...props} group="exposed" />
      <GroupFigure {...props} group="unexposed" />
      <View style={[layout.wrap, styles.footer]}>
        <Text variant="caption" tone="secondaryText" style={styles.period}>{t`Last 12 months`}</Text>
        <Button
          variant="text"
          label={buttonLabel}
          accessibilityLabel={`${buttonLabel}: ${sentence}`}
          onPress={() => navigation.navigate('PatternDays', { sourceTypeId, targetTypeId })}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  tag: {
    maxWidth: '100%',
    minHeight: 34,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
  footer: { justifyContent: 'space-between', marginTop: -SPACING.sm, rowGap: 0 },
  period: { paddingVertical: SPACING.sm },
  button: { paddingHorizontal: 0 },
});
