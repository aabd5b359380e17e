export interface Clock {
  getEpochMilliseconds(): number;
  /** An IANA name. It can change while the app runs. */
  getTimeZone(): string;
}
