import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { isSingleEmoji } from '@/domain/record-types/record-type-draft';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { ModalSheet } from '@/ui/modal-sheet';
import { SearchField } from '@/ui/search-field';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { pickerStyles } from './color-picker';
import { type CatalogEmoji, EMOJI_GROUPS, loadEmojiCatalog } from './emoji-catalog';

const COMMON_EMOJIS = [
  '🤕',
  '🤢',
  '💊',
  '🩸',
  '😴',
  '🙂',
  '🚶',
  '🏃',
  '🧘',
  '💧',
  '☕',
  '🍷',
  '🐕',
  '🐈',
  '🐾',
  '🧹',
  '📖',
  '⭐',
];

interface EmojiPickerProps {
  value: string | null;
  onChange: (emoji: string) => void;
}

function EmojiCell({ emoji, value, onChange }: EmojiPickerProps & { emoji: string }): ReactElement {
  const { outline } = useColors();
  return (
    <Touchable
      role="radio"
      aria-checked={emoji === value}
      onPress={() => onChange(emoji)}
      style={[pickerStyles.cell, emoji === value && { backgroundColor: outline }]}
    >
      <Text allowFontScaling={false} style={styles.emoji}>
        {emoji}
      </Text>
    </Touchable>
  );
}

function searchEmojis(
  catalog: readonly CatalogEmoji[],
  query: string,
  groupSlug: string | undefined,
): string[] {
  if (isSingleEmoji(query)) return [query];
  const isMatch = (emoji: CatalogEmoji): boolean =>
    query === '' ? emoji.groupSlug === groupSlug : emoji.name.includes(query.toLowerCase());
  return catalog.filter(isMatch).map(({ emoji }) => emoji);
}

function EmojiSheet({ onDismiss, ...picker }: EmojiPickerProps & { onDismiss: () => void }): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const { data: catalog } = useQuery({
    queryKey: ['emojiCatalog'],
    queryFn: loadEmojiCatalog,
    staleTime: 'static',
  });
  const [query, setQuery] = useState('');
  const [groupSlug, setGroupSlug] = useState(EMOJI_GROUPS[0]?.slug);
  return (
    <ModalSheet title={t`Emoji`} height="full" onDismiss={onDismiss}>
      <View style={[styles.padded, styles.controls]}>
        <SearchField label={t`Search, or type an emoji`} value={query} onChangeText={setQuery} />
        <ScrollView
          horizontal
          style={styles.tabs}
          contentContainerStyle={styles.padded}
          role="tablist"
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
        >
          {EMOJI_GROUPS.map(({ slug, icon, label }) => {
            const isSelected = query === '' && slug === groupSlug;
            const selectGroup = (): void => {
              setGroupSlug(slug);
              setQuery('');
            };
            return (
              <Touchable
                key={slug}
                role="tab"
                aria-label={t(label)}
                aria-selected={isSelected}
                onPress={selectGroup}
                style={[layout.center, styles.tab, isSelected && { backgroundColor: colors.outline }]}
              >
                <Icon name={icon} color={isSelected ? colors.text : undefined} />
              </Touchable>
            );
          })}
        </ScrollView>
      </View>
      <FlatList
        key={groupSlug}
        data={searchEmojis(catalog ?? [], query.trim(), groupSlug)}
        keyExtractor={(emoji) => emoji}
        numColumns={6}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.padded}
        ListEmptyComponent={
          catalog && (
            <EmptyState
              title={t`No matches`}
              description={t`Search by the English name, or type the emoji with your keyboard.`}
            />
          )
        }
        renderItem={({ item }) => <EmojiCell emoji={item} {...picker} />}
      />
    </ModalSheet>
  );
}

export function EmojiPicker({ value, onChange }: EmojiPickerProps): ReactElement {
  const { t } = useLingui();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const emojis =
    value === null || COMMON_EMOJIS.includes(value) ? COMMON_EMOJIS : [value, ...COMMON_EMOJIS.slice(0, -1)];
  return (
    <>
      <View role="radiogroup" aria-label={t`Emoji`} style={pickerStyles.grid}>
        {emojis.map((emoji) => (
          <EmojiCell key={emoji} emoji={emoji} value={value} onChange={onChange} />
        ))}
      </View>
      <Button variant="secondary" label={t`More emoji`} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <EmojiSheet
          value={value}
          onChange={(emoji) => {
            onChange(emoji);
            setIsSheetOpen(false);
          }}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  emoji: { fontSize: 26 },
  padded: { paddingHorizontal: SPACING.lg },
  controls: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  tabs: { marginHorizontal: -SPACING.lg },
  tab: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, borderRadius: RADIUS.round },
});
