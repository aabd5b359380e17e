import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { ImportError, MAX_IMPORT_MEGABYTES, MAX_IMPORT_TYPE_COUNT } from '@/domain/import/import-error';
import { useFormat } from '@/i18n/localization-context';
import { Notice } from '@/ui/notice';

/** Why a file can't be imported, and what to do about it. */
export function ReadErrorNotice({ error }: { error: Error }): ReactElement {
  const { t } = useLingui();
  const format = useFormat();

  const describeError = (): { title: string; description: string } => {
    const problem = error instanceof ImportError ? error.problem : null;
    const exportAgain = t`Export it again, then choose the new file.`;
    const splitFile = t`Split it into smaller files and import them one by one.`;
    switch (problem?.code) {
      case 'empty-file':
        return { title: t`This file is empty`, description: exportAgain };
      case 'damaged-archive':
        return { title: t`This file is damaged`, description: exportAgain };
      case 'unknown-format':
        return {
          title: t`This file isn't recognised`,
          description: t`Choose an export from one of these apps. Save a spreadsheet as “CSV UTF-8” first.`,
        };
      case 'not-utf-8':
        return {
          title: t`This file isn't UTF-8 text`,
          description: t`Open it in a spreadsheet app and save it as “CSV UTF-8”.`,
        };
      case 'file-too-large': {
        const maxMegabytes = format.number(MAX_IMPORT_MEGABYTES);
        return { title: t`This file holds more than ${maxMegabytes} MB`, description: splitFile };
      }
      case 'too-many-types': {
        const maxTypeCount = format.number(MAX_IMPORT_TYPE_COUNT);
        return { title: t`This file has more than ${maxTypeCount} types`, description: splitFile };
      }
      case 'unclosed-quote': {
        const rowNumber = format.number(problem.rowNumber);
        const advice = t`Fix that row, then choose the file again.`;
        return {
          title: t`A quotation mark in row ${rowNumber} is never closed`,
          description: problem.filePath ? `${problem.filePath}\n${advice}` : advice,
        };
      }
      default:
        return {
          title: t`This file couldn't be read`,
          description: t`Nothing was changed. Please try again.`,
        };
    }
  };

  return <Notice tone="error" {...describeError()} />;
}
