import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

interface ChartCardProps {
  title: string;
  /** The dates that the chart covers. */
  caption: string;
  /** The value of the selected point. It replaces `caption`. */
  readout?: string | null;
  children: ReactNode;
}

export function ChartCard({ title, caption, readout, children }: ChartCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <Text variant="subheading" role="heading">
          {title}
        </Text>
        <Text
          variant="caption"
          tone={readout ? 'text' : 'secondaryText'}
          style={readout ? styles.readout : null}
        >
          {readout ?? caption}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { gap: 2 }, readout: { fontWeight: '600' } });
