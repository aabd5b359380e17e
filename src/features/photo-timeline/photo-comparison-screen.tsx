import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PhotoEntry } from '@/domain/photo-timeline/photo-entry';
import { StoredPhoto } from '@/features/photos/stored-photo';
import { useRecordType } from '@/features/shared/app-state';
import { QueryView } from '@/features/shared/query-view';
import type { RootScreenProps } from '@/features/shared/routes';
import { useFormat } from '@/i18n/localization-context';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { layout } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useColors, useTint } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { useDifferenceText } from './use-difference-text';
import { usePhotoEntries } from './use-photo-entries';

interface ComparisonSideProps {
  /** The photos that this side can step through, oldest first. */
  candidates: readonly PhotoEntry[];
  entry: PhotoEntry;
  onChange: (entry: PhotoEntry) => void;
}

function ComparisonSide({ candidates, entry, onChange }: ComparisonSideProps): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const navigation = useNavigation();
  const { surface, outline } = useColors();
  const unit = useRecordType(entry.typeId)?.unit ?? null;
  const date = format.date(entry.startDate, 'medium');
  const previousEntry = candidates[candidates.indexOf(entry) - 1];
  const nextEntry = candidates[candidates.indexOf(entry) + 1];
  return (
    <View style={[styles.side, { backgroundColor: surface }]}>
      <Touchable
        aria-label={t`Photo from ${date}`}
        onPress={() => navigation.navigate('PhotoViewer', { photoPath: entry.photoPath })}
      >
        <StoredPhoto
          photoPath={entry.photoPath}
          contentFit="contain"
          style={[styles.photo, { backgroundColor: outline }]}
        />
      </Touchable>
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-left"
          label={t`Photo before ${date}`}
          disabled={!previousEntry}
          onPress={() => previousEntry && onChange(previousEntry)}
        />
        <IconButton
          icon="chevron-right"
          label={t`Photo after ${date}`}
          disabled={!nextEntry}
          onPress={() => nextEntry && onChange(nextEntry)}
        />
      </View>
      <View style={styles.details}>
        <Text variant="label">{date}</Text>
        {entry.time && (
          <Text variant="caption" tone="secondaryText">
            {format.time(entry.time)}
          </Text>
        )}
        {entry.value !== null && <Text variant="heading">{format.quantity(entry.value, unit)}</Text>}
        {entry.memo !== '' && (
          <Text variant="caption" tone="secondaryText" numberOfLines={8}>
            {entry.memo}
          </Text>
        )}
      </View>
    </View>
  );
}

function DifferenceCard({ earlier, later }: { earlier: PhotoEntry; later: PhotoEntry }): ReactElement {
  const { interval, change } = useDifferenceText(earlier, later);
  const { secondaryText } = useColors();
  const tint = useTint(useRecordType(earlier.typeId)?.color ?? secondaryText);
  return (
    <Card style={{ backgroundColor: tint }}>
      <View aria-live="polite" style={[layout.wrap, styles.difference]}>
        <Text variant="heading">{interval}</Text>
        {change !== null && <Text variant="heading">{change}</Text>}
      </View>
    </Card>
  );
}

export function PhotoComparisonScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoComparison'>): ReactElement {
  const { t } = useLingui();
  const { typeId, entryIds } = route.params;
  const query = usePhotoEntries(typeId);

  const renderComparison = (entries: PhotoEntry[]): ReactElement => {
    const [earlier, later] = entries.filter(({ id }) => entryIds.includes(id));
    if (!earlier || !later) return <EmptyState icon="image-off-outline" title={t`Photo not found`} />;
    return (
      <>
        <DifferenceCard earlier={earlier} later={later} />
        <View style={styles.sides}>
          <ComparisonSide
            entry={earlier}
            candidates={entries.slice(0, entries.indexOf(later))}
            onChange={({ id }) => navigation.setParams({ entryIds: [id, later.id] })}
          />
          <ComparisonSide
            entry={later}
            candidates={entries.slice(entries.indexOf(earlier) + 1)}
            onChange={({ id }) => navigation.setParams({ entryIds: [earlier.id, id] })}
          />
        </View>
      </>
    );
  };

  return (
    <Screen backButton="back" title={t`Compare photos`}>
      <QueryView query={query}>{renderComparison}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  difference: { justifyContent: 'space-between' },
  sides: { flexDirection: 'row', gap: SPACING.sm },
  side: { flex: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  photo: { width: '100%', aspectRatio: 3 / 4 },
  stepper: { flexDirection: 'row', justifyContent: 'space-between' },
  details: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg, gap: SPACING.xs },
});
