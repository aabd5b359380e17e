import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import type { PatternReport } from '@/domain/patterns/pattern';
import { useRecordTypes } from '@/features/shared/app-state';
import { QueryView } from '@/features/shared/query-view';
import { Button } from '@/ui/button';
import { Footnote } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { ProgressState } from '@/ui/progress-state';

import { NotEnoughEntries, SparseTypesCard } from './not-enough-entries';
import { PatternCard } from './pattern-card';
import { usePatternReport } from './use-pattern-report';
import { attachTypes } from './use-pattern-text';

const PAGE_SIZE = 10;

function PatternList({ patterns, testedPairCount, sparseTypes }: PatternReport): ReactElement {
  const { t } = useLingui();
  const recordTypes = useRecordTypes();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const cards = patterns.flatMap((pattern) => attachTypes(pattern, recordTypes) ?? []);

  if (cards.length === 0) {
    return (
      <>
        {testedPairCount === 0 ? (
          <NotEnoughEntries />
        ) : (
          <EmptyState
            title={t`No clear pattern`}
            description={t`Nothing goes together more than chance would explain. A weak link can take many months of entries to show.`}
          />
        )}
        <SparseTypesCard sparseTypes={sparseTypes} />
      </>
    );
  }
  return (
    <>
      {cards.slice(0, visibleCount).map((card) => (
        <PatternCard key={`${card.sourceType.id} ${card.targetType.id}`} {...card} />
      ))}
      {cards.length > visibleCount && (
        <Button
          variant="secondary"
          label={t`Show more`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <Footnote>{t`These go together in your entries. That does not mean one causes the other.`}</Footnote>
      <SparseTypesCard sparseTypes={sparseTypes} />
    </>
  );
}

export function PatternsView(): ReactElement {
  const { t } = useLingui();
  return (
    <QueryView query={usePatternReport()} placeholder={<ProgressState title={t`Looking for patterns…`} />}>
      {(report) => <PatternList {...report} />}
    </QueryView>
  );
}
