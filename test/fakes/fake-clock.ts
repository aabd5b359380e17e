import { type LocalDateTime, toEpochMilliseconds } from '@/domain/dates/local-time';
import type { Clock } from '@/platform/clock';

export class FakeClock implements Clock {
  private epochMilliseconds: number;

  constructor(
    now: LocalDateTime = '2027-01-21T18:30',
    public timeZone = 'America/New_York',
  ) {
    this.epochMilliseconds = toEpochMilliseconds(now, timeZone);
  }

  setLocalNow(now: LocalDateTime): void {
    this.epochMilliseconds = toEpochMilliseconds(now, this.timeZone);
  }

  advance(milliseconds: number): void {
    this.epochMilliseconds += milliseconds;
  }

  getEpochMilliseconds(): number {
    return this.epochMilliseconds;
  }

  getTimeZone(): string {
    return this.timeZone;
  }
}
