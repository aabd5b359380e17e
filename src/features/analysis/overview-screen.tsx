import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import type { YearMonth } from '@/domain/dates/year-month';
import { PatternsView } from '@/features/patterns/patterns-view';
import { MonthStepper } from '@/ui/pickers/month-stepper';
import { Screen } from '@/ui/screen';
import { type Option, SegmentedControl } from '@/ui/segmented-control';

import { CompareView } from './compare/compare-view';
import { SummaryView } from './summary/summary-view';

type Segment = 'summary' | 'compare' | 'patterns';

interface OverviewScreenProps {
  month: YearMonth;
  onChangeMonth: (month: YearMonth) => void;
  onOpenType: (typeId: string) => void;
}

export function OverviewScreen({ month, onChangeMonth, onOpenType }: OverviewScreenProps): ReactElement {
  const { t } = useLingui();
  const [segment, setSegment] = useState<Segment>('summary');
  const [comparedTypeIds, setComparedTypeIds] = useState<readonly string[]>([]);
  const segments: Option<Segment>[] = [
    { value: 'summary', label: t`Summary` },
    { value: 'compare', label: t`Compare` },
    { value: 'patterns', label: t`Patterns` },
  ];
  return (
    <Screen
      title={t`Analysis`}
      actions={segment !== 'patterns' && <MonthStepper value={month} onChange={onChangeMonth} />}
    >
      <SegmentedControl label={t`Analysis`} options={segments} value={segment} onChange={setSegment} />
      {segment === 'summary' && <SummaryView month={month} onOpenType={onOpenType} />}
      {segment === 'compare' && (
        <CompareView month={month} typeIds={comparedTypeIds} onChangeTypeIds={setComparedTypeIds} />
      )}
      {segment === 'patterns' && <PatternsView />}
    </Screen>
  );
}
