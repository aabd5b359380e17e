import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import type { PhotoEntry } from '@/domain/photo-timeline/photo-entry';
import { useRecordType, useToday } from '@/features/shared/app-state';
import { QueryView } from '@/features/shared/query-view';
import type { RootScreenProps } from '@/features/shared/routes';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { layout } from '@/ui/layout';
import { ScreenFooter, ScreenFrame, ScreenHeader } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TypeMarker } from '@/ui/type-marker';

import { FirstAndLatestCard } from './first-and-latest-card';
import { PhotoGrid, PhotoGridPlaceholder } from './photo-grid';
import { PhotoTile } from './photo-tile';
import { usePhotoEntries } from './use-photo-entries';

export function PhotoTimelineScreen({ navigation, route }: RootScreenProps<'PhotoTimeline'>): ReactElement {
  const { t } = useLingui();
  const { typeId } = route.params;
  const today = useToday();
  const recordType = useRecordType(typeId);
  const query = usePhotoEntries(typeId);
  const [isSelecting, setIsSelecting] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const endSelection = (): void => {
    setIsSelecting(false);
    setSelectedId(null);
  };
  const openComparison = (entryIds: [string, string]): void => {
    endSelection();
    navigation.navigate('PhotoComparison', { typeId, entryIds });
  };
  const handleTilePress = ({ id, photoPath }: PhotoEntry): void => {
    if (!isSelecting) navigation.navigate('PhotoViewer', { photoPath });
    else if (selectedId === null) setSelectedId(id);
    else if (selectedId === id) setSelectedId(null);
    else openComparison([selectedId, id]);
  };

  const renderGrid = (entries: PhotoEntry[]): ReactElement => {
    const first = entries[0];
    const latest = entries.at(-1);
    return (
      <PhotoGrid
        entries={[...entries].reverse()}
        renderTile={(entry) => (
          <PhotoTile
            entry={entry}
            isSelected={isSelecting ? entry.id === selectedId : undefined}
            onPress={() => handleTilePress(entry)}
          />
        )}
        ListHeaderComponent={
          first && latest && first !== latest && !isSelecting ? (
            <FirstAndLatestCard
              first={first}
              latest={latest}
              onPress={() => openComparison([first.id, latest.id])}
            />
          ) : undefined
        }
        ListEmptyComponent={
          <EmptyState
            title={t`Add photos to entries to see changes over time`}
            action={{
              label: t`Add an entry`,
              onPress: () => navigation.navigate('EntryEditor', { date: today, typeId }),
            }}
          />
        }
      />
    );
  };

  const canCompare = !query.isError && (query.data?.length ?? 0) > 1;
  return (
    <ScreenFrame>
      <ScreenHeader
        backButton="back"
        title={recordType?.name ?? t`Photos`}
        titlePrefix={recordType && <TypeMarker marker={recordType} size={20} />}
      />
      <QueryView query={query} placeholder={<PhotoGridPlaceholder />}>
        {renderGrid}
      </QueryView>
      {canCompare && (
        <ScreenFooter>
          {isSelecting && (
            <Text variant="label" aria-live="polite" style={layout.centerText}>
              {selectedId === null ? t`Choose two photos` : t`Choose one more photo`}
            </Text>
          )}
          {isSelecting ? (
            <Button size="large" variant="secondary" label={t`Cancel`} onPress={endSelection} />
          ) : (
            <Button
              size="large"
              icon="compare"
              label={t`Compare photos`}
              onPress={() => setIsSelecting(true)}
            />
          )}
        </ScreenFooter>
      )}
    </ScreenFrame>
  );
}
