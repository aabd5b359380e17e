import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { TYPE_PALETTE } from '@/domain/record-types/record-type';
import type { RecordTypeDraft } from '@/domain/record-types/record-type-draft';

/** Suggestions that only prefill the type editor. */
export function listStarterTypes(i18n: I18n, regionCode: string | null): RecordTypeDraft[] {
  const count = { kind: 'count', unit: '' } as const;
  const dot = { markerKind: 'color', emoji: null } as const;
  return [
    { ...count, name: i18n._(msg`Headache`), color: TYPE_PALETTE.red, markerKind: 'emoji', emoji: '🤕' },
    {
      ...count,
      ...dot,
      name: i18n._(msg({ message: 'Walk', comment: 'Noun: going for a walk' })),
      color: TYPE_PALETTE.green,
    },
    {
      ...dot,
      name: i18n._(msg({ message: 'Weight', comment: 'Body weight' })),
      color: TYPE_PALETTE.blue,
      kind: 'number',
      unit: regionCode === 'US' ? 'lb' : i18n._(msg({ message: 'kg', comment: 'Kilogram symbol' })),
    },
    { ...count, name: i18n._(msg`Medication`), color: TYPE_PALETTE.violet, markerKind: 'emoji', emoji: '💊' },
    { ...count, name: i18n._(msg`Pet care`), color: TYPE_PALETTE.teal, markerKind: 'emoji', emoji: '🐾' },
  ];
}
