import { MAX_TYPE_NAME_LENGTH } from '@/domain/record-types/record-type';
import { truncateGraphemes } from '@/domain/text/graphemes';

/** The first of `name`, `name (2)`, `name (3)`, ... that `isAvailable` accepts, cut to the length limit. */
export function findDistinctName(name: string, isAvailable: (candidate: string) => boolean): string {
  for (let number = 1; ; number += 1) {
    const suffix = number === 1 ? '' : ` (${number})`;
    const candidate = truncateGraphemes(name, MAX_TYPE_NAME_LENGTH - suffix.length).trimEnd() + suffix;
    if (isAvailable(candidate)) return candidate;
  }
}
