// Importing this module evaluates echarts, so load it with `await import()`.
import type { WeekStart } from '@/domain/dates/local-date';
import { hasPhoto } from '@/domain/photo-timeline/photo-entry';
import type { ReportRequest } from '@/domain/report/report-limits';
import { type ProgressOptions, yieldAndReportProgress } from '@/services/progress';
import { loadReport } from '@/services/report/load-report';
import { encodePhoto, printReport } from '@/services/report/report-file';
import type { ServiceContext } from '@/services/service-context';

import { createDocumentContext, type ReportLocale } from './document-context';
import type { ReportPhoto } from './entry-sections';
import type { Html } from './html';
import { renderDocument } from './render-document';
import { renderTypeSection } from './type-section';

export interface ReportOptions extends ProgressOptions {
  locale: ReportLocale;
  weekStart: WeekStart;
}

/** Resolves to the URI of the PDF. */
export async function createReportFile(
  context: ServiceContext,
  request: ReportRequest,
  options: ReportOptions,
): Promise<string> {
  const report = await loadReport(context, request, options.weekStart);
  const documentContext = createDocumentContext(report, options.locale);
  const photoEntries = request.includesPhotos ? report.entries.filter(hasPhoto) : [];

  const typeSections: Html[] = [];
  const photos: ReportPhoto[] = [];
  // The last step is printing.
  const stepCount = report.summaries.length + photoEntries.length + 1;
  const finishStep = (): Promise<void> =>
    yieldAndReportProgress(options, (typeSections.length + photos.length) / stepCount);

  for (const summary of report.summaries) {
    typeSections.push(renderTypeSection(summary, documentContext));
    await finishStep();
  }
  for (const entry of photoEntries) {
    photos.push({ entry, dataUri: await encodePhoto(context, entry.photoPath) });
    await finishStep();
  }

  const uri = await printReport(
    context,
    renderDocument(documentContext, { typeSections, photos }),
    report.range,
  );
  await yieldAndReportProgress(options, 1);
  return uri;
}
