import { renderCalendarSection } from './calendar-section';
import type { DocumentContext } from './document-context';
import { renderEntriesSection, renderPhotosSection, type ReportPhoto } from './entry-sections';
import { html, Html } from './html';
import { REPORT_STYLES } from './styles';
import { renderTypesWithoutEntries } from './type-section';

/** The parts that take long to make. The caller makes them one at a time, so that it can report progress. */
export interface DocumentParts {
  typeSections: readonly Html[];
  photos: readonly ReportPhoto[];
}

/** A self-contained page: it has no script and loads no resource. */
export function renderDocument(context: DocumentContext, { typeSections, photos }: DocumentParts): string {
  const { report, language, isRightToLeft, format, labels } = context;
  return html`<!doctype html>
    <html lang="${language}" dir="${isRightToLeft ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8" />
        <title>${labels.title}</title>
        ${new Html(`<style>${REPORT_STYLES}</style>`)}
      </head>
      <body>
        <header>
          <p class="secondary">
            <span>${labels.title}</span><span>${labels.formatCreationDate(report.today)}</span>
          </p>
          <h1>${format.dateRange(report.range, 'medium')}</h1>
        </header>
        ${typeSections} ${renderTypesWithoutEntries(context)} ${renderCalendarSection(context)}
        ${renderEntriesSection(context)} ${renderPhotosSection(photos, context)}
      </body>
    </html>`.markup;
}
