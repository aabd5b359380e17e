import { type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TabParamList } from '@/features/shared/routes';
import { Icon, type IconName } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Calendar: 'calendar-month-outline',
  Analysis: 'chart-box-outline',
  Types: 'shape-outline',
  Settings: 'cog-outline',
};

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const title = descriptors[route.key]?.options.title;
        const selectTab = (): void => {
          // A nested stack returns to its first screen on this event.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(route.name);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <View
              style={[styles.indicator, layout.center, isSelected && { backgroundColor: colors.outline }]}
            >
              <Icon
                name={TAB_ICONS[route.name as keyof TabParamList]}
                color={isSelected ? colors.text : colors.secondaryText}
              />
            </View>
            <Text
              variant="caption"
              tone={isSelected ? 'text' : 'secondaryText'}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={[styles.label, isSelected && styles.selectedLabel]}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  indicator: { width: 58, height: 30, borderRadius: RADIUS.round },
  // The longest translation fits a quarter of a 360-point screen at this size.
  label: { fontSize: 12 },
  selectedLabel: { fontWeight: '600' },
});
