import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useServiceContext } from '@/features/shared/app-state';
import { getPhotoUri } from '@/services/directories';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';

interface StoredPhotoProps {
  photoPath: string;
  contentFit?: 'cover' | 'contain';
  /** Leaves the caption out of the placeholder. */
  isCompact?: boolean;
  /** Decodes every pixel, for a view that zooms. */
  isFullResolution?: boolean;
  /** Must give the view its size. */
  style: StyleProp<ViewStyle>;
}

/** An entry's photo, or a placeholder when its file is missing or unreadable. */
export function StoredPhoto({
  photoPath,
  contentFit = 'cover',
  isCompact,
  isFullResolution,
  style,
}: StoredPhotoProps): ReactElement {
  const { t } = useLingui();
  const { outline, text } = useColors();
  const { files } = useServiceContext().platform;
  const [unreadablePath, setUnreadablePath] = useState<string | null>(null);

  if (unreadablePath === photoPath) {
    return (
      <View
        accessible
        role="img"
        aria-label={t`Photo not found`}
        style={[layout.center, styles.placeholder, { backgroundColor: outline }, style]}
      >
        <Icon name="image-off-outline" size={isCompact ? 20 : 32} color={text} />
        {!isCompact && <Text variant="detail" style={layout.centerText}>{t`Photo not found`}</Text>}
      </View>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t`Photo`}
      style={[styles.frame, isCompact && { backgroundColor: outline }, style]}
    >
      <Image
        source={{ uri: files.getImageUri(getPhotoUri(files, photoPath)) }}
        contentFit={contentFit}
        allowDownscaling={!isFullResolution}
        // A disk cache would keep a copy of a deleted photo.
        cachePolicy="memory"
        recyclingKey={photoPath}
        onError={() => setUnreadablePath(photoPath)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' }, placeholder: { gap: SPACING.sm } });
