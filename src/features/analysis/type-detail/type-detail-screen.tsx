import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { RangeKind } from '@/domain/analysis/analysis-range';
import type { YearMonth } from '@/domain/dates/year-month';
import type { RecordType } from '@/domain/record-types/record-type';
import { CardPlaceholders } from '@/features/analysis/card-placeholders';
import { GoalCard } from '@/features/goals/goal-card';
import { useRecordType, useToday } from '@/features/shared/app-state';
import { QueryView } from '@/features/shared/query-view';
import { useFormat } from '@/i18n/localization-context';
import { RowGroup } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { MonthStepper } from '@/ui/pickers/month-stepper';
import { Screen } from '@/ui/screen';
import { COMPACT_FONT_SCALE } from '@/ui/text';
import { TypeMarker } from '@/ui/type-marker';

import { HeatmapCard } from './heatmap-card';
import { HistoryCard } from './history-card';
import { InsightCard } from './insight-card';
import { RangeSection } from './range-section';
import { useTypeDetailQuery } from './use-type-detail-query';

// Estimates that decide, with no measuring pass, whether the name fits beside the month stepper.
const HEADER_CONTROLS_WIDTH = 196;
const MONTH_CHARACTER_WIDTH = 9;
const TITLE_CHARACTER_WIDTH = 12;

function TypeDetail({ recordType, month }: { recordType: RecordType; month: YearMonth }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const today = useToday();
  const [rangeKind, setRangeKind] = useState<RangeKind>('month');
  const typeId = recordType.id;
  const query = useTypeDetailQuery(typeId, month, rangeKind);
  return (
    <QueryView query={query} placeholder={<CardPlaceholders heights={[72, 150, 220]} />}>
      {({ history, typeMonth, rangeStatistics }) => {
        if (!history) {
          const openEditor = (): void => navigation.navigate('EntryEditor', { date: today, typeId });
          return (
            <EmptyState title={t`No entries yet`} action={{ label: t`Add an entry`, onPress: openEditor }} />
          );
        }
        const rangeSection = (
          <RangeSection
            recordType={recordType}
            rangeKind={rangeKind}
            onChangeRangeKind={setRangeKind}
            statistics={rangeStatistics}
          />
        );
        return (
          <>
            <InsightCard color={recordType.color} typeMonth={typeMonth} />
            <GoalCard recordType={recordType} />
            {recordType.kind === 'number' && rangeSection}
            <HistoryCard history={history} />
            <HeatmapCard color={recordType.color} typeMonth={typeMonth} />
            {history.hasPhotos && (
              <RowGroup>
                <ListRow
                  icon="image-multiple-outline"
                  title={t`Photos`}
                  hasChevron
                  onPress={() => navigation.navigate('PhotoTimeline', { typeId })}
                />
              </RowGroup>
            )}
            {recordType.kind === 'count' && rangeSection}
          </>
        );
      }}
    </QueryView>
  );
}

interface TypeDetailScreenProps {
  typeId: string;
  month: YearMonth;
  onChangeMonth: (month: YearMonth) => void;
}

export function TypeDetailScreen({
  typeId,
  month,
  onChangeMonth,
}: TypeDetailScreenProps): ReactElement | null {
  const navigation = useNavigation();
  const format = useFormat();
  const recordType = useRecordType(typeId);
  const { width, fontScale } = useWindowDimensions();

  // The type can be deleted in another tab while this screen is open.
  useEffect(() => {
    if (!recordType) navigation.goBack();
  }, [recordType, navigation]);
  if (!recordType) return null;

  const titleWidth = recordType.name.length * TITLE_CHARACTER_WIDTH;
  const monthWidth = format.month(month, 'shortWithYear').length * MONTH_CHARACTER_WIDTH;
  const isStepperInHeader =
    (titleWidth + monthWidth + HEADER_CONTROLS_WIDTH) * Math.min(fontScale, COMPACT_FONT_SCALE) <= width;
  return (
    <Screen
      title={recordType.name}
      backButton="back"
      titlePrefix={<TypeMarker marker={recordType} size={22} />}
      actions={isStepperInHeader && <MonthStepper value={month} onChange={onChangeMonth} />}
    >
      {!isStepperInHeader && (
        <MonthStepper value={month} onChange={onChangeMonth} monthStyle="longWithYear" />
      )}
      <TypeDetail recordType={recordType} month={month} />
    </Screen>
  );
}
