import type { LocalDateTime } from '@/domain/dates/local-time';

export interface PreviewOptions {
  /** Null is a persistent install. A scenario is rebuilt in memory at each load. */
  scenario: string | null;
  languageTag: string;
  /** Null follows the browser's clock. */
  now: LocalDateTime | null;
  deniedPermissions: string[];
  failures: string[];
  view: string | null;
}

export function parsePreviewOptions(search: string): PreviewOptions {
  const parameters = new URLSearchParams(search);
  const now = parameters.get('now');
  return {
    scenario: parameters.get('scenario'),
    languageTag: parameters.get('locale') ?? navigator.language,
    now: now?.length === 10 ? `${now}T18:30` : now,
    deniedPermissions: parameters.get('deny')?.split(',') ?? [],
    failures: parameters.get('fail')?.split(',') ?? [],
    view: parameters.get('view'),
  };
}
