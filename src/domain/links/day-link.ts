import { isLocalDate, type LocalDate } from '@/domain/dates/local-date';

const SCHEME_PREFIX = 'patterncalendar:';
const DAY_LINK = /^patterncalendar:\/\/day\/([^/?#]*)\/?(?:[?#].*)?$/i;
const DEVELOPMENT_CLIENT_PREFIX = `${SCHEME_PREFIX}//expo-development-client`;

export function createDayLink(date: LocalDate): string {
  return `${SCHEME_PREFIX}//day/${date}`;
}

/**
 * The date that `url` opens. A malformed link with the app's scheme opens `today`. The result is null for a URL
 * that requests no navigation: one with another scheme, or the launch URL of the development client.
 */
export function parseDayLink(url: string, today: LocalDate): LocalDate | null {
  const lowerCaseUrl = url.toLowerCase();
  if (!lowerCaseUrl.startsWith(SCHEME_PREFIX) || lowerCaseUrl.startsWith(DEVELOPMENT_CLIENT_PREFIX))
    return null;
  const date = DAY_LINK.exec(url)?.[1] ?? '';
  return isLocalDate(date) ? date : today;
}
