// date() returns null for text that is not a date, and the '+0 days' modifier normalizes a day such as February 30.
function createDateCheck(column: string): string {
  return `CHECK (${column} IS date(${column}, '+0 days'))`;
}

export const INITIAL_SCHEMA: readonly string[] = [
  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    holidayCountry TEXT,
    holidayRegion TEXT,
    holidaysSyncedAt TEXT,
    holidaySyncFailed INTEGER NOT NULL DEFAULT 0 CHECK (holidaySyncFailed IN (0, 1)),
    weekStart INTEGER CHECK (weekStart IN (0, 1, 6)),
    onboarded INTEGER NOT NULL DEFAULT 0 CHECK (onboarded IN (0, 1)),
    theme TEXT NOT NULL DEFAULT 'system' CHECK (theme IN ('system', 'light', 'dark')),
    showExpectedDates INTEGER NOT NULL DEFAULT 1 CHECK (showExpectedDates IN (0, 1)),
    lastBackupAt TEXT,
    appLockEnabled INTEGER NOT NULL DEFAULT 0 CHECK (appLockEnabled IN (0, 1))
  ) STRICT`,
  'INSERT INTO settings (id) VALUES (1)',

  `CREATE TABLE recordTypes (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (name <> ''),
    nameKey TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL CHECK (kind IN ('count', 'number')),
    unit TEXT CHECK (unit IS NULL OR kind = 'number'),
    markerKind TEXT NOT NULL CHECK (markerKind IN ('color', 'emoji')),
    color TEXT NOT NULL CHECK (color GLOB '#??????'),
    emoji TEXT CHECK (emoji IS NOT NULL OR markerKind = 'color'),
    sortOrder INTEGER NOT NULL,
    archivedAt TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE goals (
    typeId TEXT PRIMARY KEY NOT NULL REFERENCES recordTypes (id) ON DELETE CASCADE,
    comparison TEXT NOT NULL CHECK (comparison IN ('at-least', 'at-most')),
    metric TEXT NOT NULL CHECK (metric IN ('count', 'total')),
    targetThousandths INTEGER NOT NULL,
    interval TEXT NOT NULL CHECK (interval IN ('day', 'week', 'month'))
  ) STRICT`,

  `CREATE TABLE entries (
    id TEXT PRIMARY KEY NOT NULL,
    typeId TEXT NOT NULL REFERENCES recordTypes (id) ON DELETE CASCADE,
    startDate TEXT NOT NULL ${createDateCheck('startDate')},
    endDate TEXT NOT NULL ${createDateCheck('endDate')},
    time TEXT CHECK (time GLOB '[0-2][0-9]:[0-5][0-9]' AND time < '24:00'),
    valueThousandths INTEGER CHECK (abs(valueThousandths) <= 1000000000),
    memo TEXT NOT NULL,
    memoSearchKey TEXT NOT NULL,
    photoPath TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    CHECK (julianday(endDate) - julianday(startDate) BETWEEN 0 AND 365)
  ) STRICT`,
  'CREATE INDEX entriesByDate ON entries (startDate, typeId)',
  'CREATE INDEX entriesByType ON entries (typeId, startDate, time, valueThousandths)',
  'CREATE INDEX periodsByDate ON entries (startDate, endDate) WHERE endDate > startDate',
  'CREATE INDEX photosByType ON entries (typeId, startDate) WHERE photoPath IS NOT NULL',
  'CREATE UNIQUE INDEX photosByPath ON entries (photoPath) WHERE photoPath IS NOT NULL',

  `CREATE TABLE reminders (
    id TEXT PRIMARY KEY NOT NULL,
    entryId TEXT NOT NULL UNIQUE REFERENCES entries (id) ON DELETE CASCADE,
    fireAt TEXT NOT NULL,
    repeat TEXT NOT NULL CHECK (repeat IN ('none', 'daily', 'weekly')),
    notificationId TEXT,
    state TEXT NOT NULL CHECK (state IN ('scheduled', 'fired', 'cancelled', 'failed'))
  ) STRICT`,

  `CREATE TABLE handledNotificationActions (
    actionKey TEXT PRIMARY KEY NOT NULL,
    handledAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE calendarSources (
    id TEXT PRIMARY KEY NOT NULL,
    deviceCalendarId TEXT NOT NULL,
    title TEXT NOT NULL,
    color TEXT NOT NULL CHECK (color GLOB '#??????'),
    rangeStart TEXT NOT NULL ${createDateCheck('rangeStart')},
    rangeEnd TEXT NOT NULL ${createDateCheck('rangeEnd')},
    CHECK (rangeEnd >= rangeStart)
  ) STRICT`,

  `CREATE TABLE importedEvents (
    id TEXT PRIMARY KEY NOT NULL,
    sourceId TEXT NOT NULL REFERENCES calendarSources (id) ON DELETE CASCADE,
    deviceEventId TEXT NOT NULL,
    title TEXT NOT NULL,
    start TEXT NOT NULL,
    "end" TEXT NOT NULL CHECK ("end" >= start),
    allDay INTEGER NOT NULL CHECK (allDay IN (0, 1)),
    startDate TEXT ${createDateCheck('startDate')},
    endDate TEXT ${createDateCheck('endDate')},
    CHECK (allDay = (startDate IS NOT NULL AND endDate IS NOT NULL)),
    UNIQUE (sourceId, deviceEventId, start)
  ) STRICT`,
  'CREATE INDEX importedEventsByEnd ON importedEvents ("end", start)',
  `CREATE INDEX longImportedEventsByEnd ON importedEvents ("end", start) WHERE julianday("end") - julianday(start) > 7`,

  `CREATE TABLE holidays (
    date TEXT NOT NULL ${createDateCheck('date')},
    name TEXT NOT NULL,
    country TEXT NOT NULL,
    region TEXT,
    PRIMARY KEY (date, name)
  ) STRICT`,
];
