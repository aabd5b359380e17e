import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { RangeKind } from '@/domain/analysis/analysis-range';
import type { RecordType } from '@/domain/record-types/record-type';
import { useAnalysisText } from '@/features/analysis/use-analysis-text';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { type Option, SegmentedControl } from '@/ui/segmented-control';

import { DayTimeCard } from './day-time-card';
import { TimeOfDayCard, WeekdayCard } from './distribution-cards';
import type { LoadedRange } from './use-type-detail-query';
import { TrendCard, ValueFiguresCard } from './value-cards';

interface RangeSectionProps {
  recordType: RecordType;
  rangeKind: RangeKind;
  onChangeRangeKind: (rangeKind: RangeKind) => void;
  statistics: LoadedRange;
}

/** The range switch and every card that it controls. */
export function RangeSection(props: RangeSectionProps): ReactElement {
  const { recordType, rangeKind, onChangeRangeKind, statistics } = props;
  const { entryCount, distribution, values } = statistics;
  const { t } = useLingui();
  const { describeRange } = useAnalysisText();
  const options: Option<RangeKind>[] = [
    { value: 'month', label: t({ message: 'Month', context: 'date range' }) },
    { value: 'twelve-months', label: t`12 months` },
    { value: 'all-time', label: t`All time` },
  ];
  const cardProps = {
    distribution,
    color: recordType.color,
    caption: describeRange(statistics.rangeKind, statistics.month),
  };
  return (
    <>
      <SegmentedControl
        label={t`Date range`}
        options={options}
        value={rangeKind}
        onChange={onChangeRangeKind}
      />
      {entryCount === 0 ? (
        <Card>
          <EmptyState
            title={
              statistics.rangeKind === 'month'
                ? t`No entries in this month`
                : t`No entries in these 12 months`
            }
          />
        </Card>
      ) : (
        <>
          {values && <TrendCard recordType={recordType} values={values} />}
          {values && <ValueFiguresCard recordType={recordType} values={values} />}
          <WeekdayCard {...cardProps} />
          <TimeOfDayCard {...cardProps} />
          {distribution.untimedEntryCount < entryCount && <DayTimeCard {...cardProps} />}
        </>
      )}
    </>
  );
}
