import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

interface FileHeadingProps {
  icon: IconName;
  title: string;
  fileName: string;
}

/** The top of a card about one backup file. */
export function FileHeading({ icon, title, fileName }: FileHeadingProps): ReactElement {
  const { outline, text } = useColors();
  return (
    <View style={styles.heading}>
      <View style={[styles.badge, layout.center, { backgroundColor: outline }]}>
        <Icon name={icon} color={text} />
      </View>
      <View style={[layout.fill, styles.texts]}>
        <Text variant="subheading" role="heading">
          {title}
        </Text>
        <Text variant="caption" tone="secondaryText">
          {fileName}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  badge: { width: 48, height: 48, borderRadius: RADIUS.field },
  texts: { gap: 2 },
});
