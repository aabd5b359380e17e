import { TYPE_PALETTE } from '@/domain/record-types/record-type';
import { importCalendars } from '@/services/calendar-import/import-calendars';
import { LIGHT_COLORS } from '@/ui/tokens';
import { buildEntry, buildRecordType } from '@test/builders';
import { buildAllDayEvent, buildCalendar } from '@test/calendar-builders';
import { createHomeScreen } from '@test/create-home-screen';
import { createTestPlatform } from '@test/create-test-platform';
import { FakeDeviceLocale } from '@test/fakes/fake-device-locale';
import { getNodeByLabel, getWidgetText, listNodes } from '@test/widget-queries';

// With 8 dp of padding on each side, a column is 50 dp wide.
const SIZE = { width: 366, height: 440 };
const MINIMUM_SIZE = { width: 250, height: 250 };
const HOLIDAY = { date: '2027-01-18', name: 'Martin Luther King Jr. Day', country: 'US', region: null };
const walk = buildRecordType({ name: 'Walk', color: TYPE_PALETTE.green });
const trip = buildRecordType({ name: 'Trip', color: TYPE_PALETTE.violet });

async function drawMonthWidget(data, { size = SIZE, preferences = {} } = {}) {
  const { addWidget } = await createHomeScreen(
    data,
    createTestPlatform({ locale: new FakeDeviceLocale(preferences) }),
  );
  return (await addWidget('MonthWidget', size)).getTree();
}

function listCellUris(tree) {
  return listNodes(tree)
    .slice(1)
    .flatMap(({ props }) => props.clickActionData?.uri ?? []);
}

function listFilledNodes(node, color) {
  return listNodes(node).filter(({ props }) => props.backgroundColor === color);
}

it('shows the month and the weekdays', async () => {
  expect(getWidgetText(await drawMonthWidget({}))).toMatch(/^January 2027 Sun Mon Tue Wed Thu Fri Sat 27 28/);
});

it('starts the week on the day chosen in Settings', async () => {
  const tree = await drawMonthWidget({ settings: { weekStart: 1 } });

  expect(getWidgetText(tree)).toMatch(/^January 2027 Mon Tue Wed Thu Fri Sat Sun 28 29/);
});

it('gives each cell the link of its own date', async () => {
  const uris = listCellUris(await drawMonthWidget({}));

  expect(new Set(uris).size).toBe(42);
  expect([uris[0], uris[41]]).toEqual([
    'patterncalendar://day/2026-12-27',
    'patterncalendar://day/2027-02-06',
  ]);
});

it('highlights today only', async () => {
  expect(listFilledNodes(await drawMonthWidget({}), LIGHT_COLORS.text).map(getWidgetText)).toEqual(['21']);
});

it('draws a dot for an entry', async () => {
  const tree = await drawMonthWidget({ recordTypes: [walk], entries: [buildEntry(walk, '2027-01-12')] });

  expect(listFilledNodes(getNodeByLabel(tree, 'January 12, 2027, Walk'), walk.color)).toHaveLength(1);
});

it('shows a holiday in red with its name', async () => {
  const cell = getNodeByLabel(await drawMonthWidget({ holidays: [HOLIDAY] }), 'January 18');

  const redNodes = listNodes(cell).filter(({ props }) => props.color === LIGHT_COLORS.danger);
  expect(redNodes.map(getWidgetText)).toEqual(['18', HOLIDAY.name]);
});

it("outlines an imported event in its source's colour", async () => {
  const { context, addWidget } = await createHomeScreen();
  context.platform.calendars.permission = 'granted';
  context.platform.calendars.calendars = [
    buildCalendar('Home', [buildAllDayEvent('Birthday', '2027-01-25')]),
  ];
  await importCalendars(context, {
    calendarIds: ['home'],
    range: { startDate: '2027-01-01', endDate: '2027-01-31' },
  });

  const cell = getNodeByLabel((await addWidget('MonthWidget', SIZE)).getTree(), 'January 25, 2027, Birthday');

  expect(listNodes(cell).flatMap(({ props }) => props.borderColor?.top ?? [])).toEqual([TYPE_PALETTE.green]);
});

describe('a period from Friday to Monday', () => {
  const data = { recordTypes: [trip], entries: [buildEntry(trip, '2027-01-08', { endDate: '2027-01-11' })] };

  it('is two bars with square ends where it continues', async () => {
    expect(listFilledNodes(await drawMonthWidget(data), trip.color)).toMatchObject([
      { props: { margin: { left: 252 }, width: 98, borderRadius: { topLeft: 2, topRight: 0 } } },
      { props: { margin: { left: 0 }, width: 98, borderRadius: { topLeft: 0, topRight: 2 } } },
    ]);
  });

  it('is drawn in a six-week month at the minimum size', async () => {
    expect(listFilledNodes(await drawMonthWidget(data, { size: MINIMUM_SIZE }), trip.color)).toHaveLength(2);
  });

  it('is mirrored in a right-to-left language', async () => {
    const tree = await drawMonthWidget(data, { preferences: { isRightToLeft: true } });

    expect(listFilledNodes(tree, trip.color)).toMatchObject([
      { props: { margin: { left: 0 }, width: 98, borderRadius: { topLeft: 0, topRight: 2 } } },
      { props: { margin: { left: 252 }, width: 98, borderRadius: { topLeft: 2, topRight: 0 } } },
    ]);
  });
});

it('mirrors the header and the cells in a right-to-left language', async () => {
  const tree = await drawMonthWidget({}, { preferences: { isRightToLeft: true } });

  expect(getWidgetText(tree)).toMatch(/^2027 January Sat Fri Thu Wed Tue Mon Sun 2 1 31/);
});

describe.each([SIZE, MINIMUM_SIZE])('a crowded cell at %j', (size) => {
  it.each([0, 2, 3, 9])('draws or counts each of %i entries and 5 periods', async (entryCount) => {
    const entries = [
      ...Array.from({ length: entryCount }, () => buildEntry(walk, HOLIDAY.date)),
      ...Array.from({ length: 5 }, () => buildEntry(trip, HOLIDAY.date, { endDate: '2027-01-19' })),
    ];

    const tree = await drawMonthWidget({ recordTypes: [walk, trip], entries, holidays: [HOLIDAY] }, { size });

    const hiddenCount = Number(/\+(\d+)$/.exec(getWidgetText(getNodeByLabel(tree, 'January 18')))[1]);
    const drawnCount = listFilledNodes(tree, walk.color).length + listFilledNodes(tree, trip.color).length;
    expect(drawnCount + hiddenCount).toBe(entryCount + 5);
  });
});

it('asks for a type when there is none', async () => {
  expect(getWidgetText(await drawMonthWidget({}))).toContain('Create a type to start logging');
});

it('draws before the launcher has reported a size', async () => {
  expect(listCellUris(await drawMonthWidget({}, { size: { width: 0, height: 0 } }))).toHaveLength(42);
});

it('draws no mark on an expected date, where it would look like an entry', async () => {
  const weeklyDates = ['2026-12-21', '2026-12-28', '2027-01-04', '2027-01-11', '2027-01-18'];
  const tree = await drawMonthWidget({
    recordTypes: [walk],
    entries: weeklyDates.map((date) => buildEntry(walk, date)),
  });

  expect(listFilledNodes(tree, walk.color)).toHaveLength(3);
});
