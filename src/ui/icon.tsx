import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsRightToLeft } from '@/i18n/localization-context';

import { useColors } from './theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  /** Defaults to the secondary text colour. */
  color?: string;
}

/** Decorative: the control around it carries the label. A left or right icon is mirrored in right-to-left layouts. */
export function Icon({ name, size = 24, color }: IconProps): ReactElement {
  const { secondaryText } = useColors();
  const isMirrored = useIsRightToLeft() && /-(left|right)$/.test(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      allowFontScaling={false}
      name={name}
      size={size}
      color={color ?? secondaryText}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
