import type { DeviceCalendar, DeviceEvent } from '@/domain/calendar-import/device-calendar';
import type { CalendarReader } from '@/platform/calendar-reader';

export type FakeCalendar = DeviceCalendar & { events: DeviceEvent[] };

export class FakeCalendarReader implements CalendarReader {
  permission: 'undetermined' | 'granted' | 'denied' = 'undetermined';
  /** The user's answer to the system prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  promptCount = 0;
  /** `listEvents` rejects for this calendar. */
  failingCalendarId: string | null = null;

  constructor(public calendars: FakeCalendar[] = []) {}

  async hasPermission(): Promise<boolean> {
    return this.permission === 'granted';
  }

  async requestPermission(): Promise<boolean> {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.promptAnswer;
    }
    return this.hasPermission();
  }

  async listCalendars(): Promise<DeviceCalendar[]> {
    this.requirePermission();
    return this.calendars.map(({ events, ...calendar }) => calendar);
  }

  async listEvents(
    calendarId: string,
    startMilliseconds: number,
    endMilliseconds: number,
  ): Promise<DeviceEvent[]> {
    this.requirePermission();
    if (calendarId === this.failingCalendarId) throw new Error(`The query of calendar ${calendarId} failed`);
    return this.calendars
      .filter((calendar) => calendar.id === calendarId && !calendar.isHidden)
      .flatMap((calendar) => calendar.events)
      .filter(
        (event) => event.startMilliseconds <= endMilliseconds && event.endMilliseconds >= startMilliseconds,
      );
  }

  private requirePermission(): void {
    if (this.permission !== 'granted') throw new Error('Read permission not found');
  }
}
