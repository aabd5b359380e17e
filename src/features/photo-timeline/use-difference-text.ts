import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { calculatePhotoDifference, type PhotoEntry } from '@/domain/photo-timeline/photo-entry';
import { useRecordType } from '@/features/shared/app-state';
import { useFormat } from '@/i18n/localization-context';

// Keeps the sign before the digits in right-to-left text.
const LEFT_TO_RIGHT_MARK = '\u200e';

/** "43 days apart", and for a number type the signed change, such as "+1.2 kg". */
export function useDifferenceText(
  earlier: PhotoEntry,
  later: PhotoEntry,
): { interval: string; change: string | null } {
  const { t } = useLingui();
  const format = useFormat();
  const unit = useRecordType(earlier.typeId)?.unit ?? null;
  const { dayCount, valueChange } = calculatePhotoDifference(earlier, later);
  const formatChange = (change: number): string =>
    change > 0 ? `${LEFT_TO_RIGHT_MARK}+${format.quantity(change, unit)}` : format.quantity(change, unit);
  return {
    interval:
      dayCount === 0 ? t`Same day` : t`${plural(dayCount, { one: '# day apart', other: '# days apart' })}`,
    change: valueChange === null ? null : formatChange(valueChange),
  };
}
