import { listEntryGroups } from '@/database/pattern-queries';
import { listRecordTypes } from '@/database/record-type-repository';
import { groupBy } from '@/domain/collections/group-by';
import { createDailySeries } from '@/domain/patterns/daily-series';
import { searchPatterns } from '@/domain/patterns/find-patterns';
import { type DailySeries, getPatternWindow, type PatternReport } from '@/domain/patterns/pattern';
import { getToday } from '@/services/current-time';
import type { ServiceContext } from '@/services/service-context';

// Half a frame at 60 Hz.
const TIME_SLICE_MILLISECONDS = 8;

/** Runs `steps` to its end, and returns to the event loop after each time slice, so that touches are handled. */
async function runInTimeSlices<Result>(
  steps: Generator<void, Result>,
  signal?: AbortSignal,
): Promise<Result> {
  let sliceStart = -Infinity;
  for (;;) {
    if (performance.now() - sliceStart >= TIME_SLICE_MILLISECONDS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      signal?.throwIfAborted();
      sliceStart = performance.now();
    }
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Includes archived types, which keep their history. Aborting `signal` rejects. */
export async function loadPatternReport(
  { database, platform }: ServiceContext,
  signal?: AbortSignal,
): Promise<PatternReport> {
  const today = getToday(platform.clock);
  const recordTypes = await listRecordTypes(database);
  const groupsByTypeId = groupBy(
    await listEntryGroups(database, getPatternWindow(today)),
    (group) => group.typeId,
  );

  function* createReport(): Generator<void, PatternReport> {
    const series: DailySeries[] = [];
    for (const recordType of recordTypes) {
      series.push(createDailySeries(recordType, groupsByTypeId.get(recordType.id) ?? []));
      yield;
    }
    return yield* searchPatterns(series, today);
  }
  return runInTimeSlices(createReport(), signal);
}
