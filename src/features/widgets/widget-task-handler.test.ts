import { sql } from 'kysely';

import { selectEntries } from '@/database/entry-repository';
import { saveSettings } from '@/services/settings/settings';
import { DARK_COLORS, LIGHT_COLORS } from '@/ui/tokens';
import { buildEntry, buildRecordType } from '@test/builders';
import { createHomeScreen } from '@test/create-home-screen';
import { createTestPlatform } from '@test/create-test-platform';
import { getNodeByLabel, getWidgetText } from '@test/widget-queries';

import { refreshWidgets } from './refresh-widgets';
import { createWidgetTaskHandler } from './widget-task-handler';

const SIZE = { width: 344, height: 400 };
const walk = buildRecordType({ name: 'Walk' });

let homeScreen;
let monthWidget;
let todayWidget;
let warn;

function listEntries() {
  return selectEntries(homeScreen.context.database).execute();
}

function clickWalkChip() {
  return homeScreen.host.clickNode(todayWidget.instance, getNodeByLabel(todayWidget.getTree(), 'Log Walk'));
}

async function addWidgets(data) {
  homeScreen = await createHomeScreen({ recordTypes: [walk], ...data });
  monthWidget = await homeScreen.addWidget('MonthWidget', SIZE);
  todayWidget = await homeScreen.addWidget('TodayWidget', SIZE);
}

beforeEach(() => {
  warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => warn.mockRestore());

describe('a click on a chip', () => {
  beforeEach(() => addWidgets());

  it('logs one entry at the current time', async () => {
    await clickWalkChip();

    expect(await listEntries()).toMatchObject([{ typeId: walk.id, startDate: '2027-01-21', time: '18:30' }]);
  });

  it('has redrawn both widgets when the task ends', async () => {
    await Promise.all([clickWalkChip(), clickWalkChip()]);

    expect(getWidgetText(todayWidget.getTree())).toContain('Walk ×2');
    expect(getNodeByLabel(monthWidget.getTree(), 'January 21').props.accessibilityLabel).toContain('Walk');
  });

  it("logs on the new date when the drawing is yesterday's", async () => {
    homeScreen.context.platform.clock.setLocalNow('2027-01-22T00:01');

    await clickWalkChip();

    expect(await listEntries()).toMatchObject([{ startDate: '2027-01-22' }]);
  });

  it.each([
    ['the type was deleted', sql`DELETE FROM recordTypes`],
    ['the type was archived', sql`UPDATE recordTypes SET archivedAt = '2027-01-21T00:00:00.000Z'`],
    ['the type became a number type', sql`UPDATE recordTypes SET kind = 'number'`],
    ['app lock was turned on', sql`UPDATE settings SET appLockEnabled = 1`],
  ])('logs nothing and removes the chip after %s', async (_, statement) => {
    await statement.execute(homeScreen.context.database);

    await clickWalkChip();

    expect(await listEntries()).toEqual([]);
    expect(getWidgetText(todayWidget.getTree())).not.toContain('Walk');
  });

  it('shows a failed save', async () => {
    await sql`PRAGMA query_only = ON`.execute(homeScreen.context.database);

    await clickWalkChip();

    expect(getWidgetText(todayWidget.getTree())).toContain("Couldn't save");
  });
});

it('shows the new day and month after the midnight update', async () => {
  await addWidgets({ entries: [buildEntry(walk, '2027-01-21')] });
  homeScreen.context.platform.clock.setLocalNow('2027-02-01T00:00');

  await homeScreen.host.broadcastUpdate();

  expect(getWidgetText(todayWidget.getTree())).toMatch(/^Monday Feb 1 Nothing logged today/);
  expect(getWidgetText(monthWidget.getTree())).toMatch(/^February 2027/);
});

it('redraws for the new size after a resize', async () => {
  await addWidgets();

  await homeScreen.host.resizeWidget(todayWidget.instance, { width: 140, height: 110 });

  expect(getWidgetText(todayWidget.getTree())).toBe('Thu Jan 21 Nothing logged today');
});

it.each([
  ['system', LIGHT_COLORS, DARK_COLORS],
  ['light', LIGHT_COLORS, LIGHT_COLORS],
  ['dark', DARK_COLORS, DARK_COLORS],
])('follows the theme setting "%s"', async (theme, expectedLightColors, expectedDarkColors) => {
  await addWidgets({ settings: { theme } });

  expect(monthWidget.getTree('light').props.backgroundColor).toBe(expectedLightColors.surface);
  expect(monthWidget.getTree('dark').props.backgroundColor).toBe(expectedDarkColors.surface);
});

it('puts no name, colour or id of a type in any tree while app lock is on', async () => {
  await addWidgets({
    entries: [buildEntry(walk, '2027-01-21'), buildEntry(walk, '2027-01-04', { endDate: '2027-01-06' })],
  });
  const { context, host, getLocalization } = homeScreen;

  await saveSettings(context, { appLockEnabled: true });
  await refreshWidgets(context, await getLocalization());

  expect(JSON.stringify([...host.treesByWidgetId.values()])).not.toMatch(
    new RegExp(`Walk|${walk.color}|${walk.id}`),
  );
  expect(getWidgetText(todayWidget.getTree())).toContain('Open the app to see your entries');
});

describe('failures', () => {
  it('asks to open the app when the database cannot be opened', async () => {
    const platform = createTestPlatform();
    platform.widgets.registerTaskHandler(
      createWidgetTaskHandler(platform, () => Promise.reject(new Error('corrupt'))),
    );

    const { id } = await platform.widgets.addWidget('MonthWidget', SIZE);

    expect(getWidgetText(platform.widgets.treesByWidgetId.get(id).light)).toBe(
      'Open the app to see your entries',
    );
  });

  it('replaces the drawing when a query fails', async () => {
    await addWidgets();
    await sql`DROP TABLE entries`.execute(homeScreen.context.database);

    await homeScreen.host.broadcastUpdate();

    expect(getWidgetText(todayWidget.getTree())).toBe('Open the app to see your entries');
  });

  it('keeps the entry and resolves when drawing fails', async () => {
    await addWidgets();
    homeScreen.host.isDrawFailing = true;

    await clickWalkChip();

    expect(await listEntries()).toHaveLength(1);
  });

  it('draws again after a failed drawing', async () => {
    await addWidgets();
    homeScreen.host.isDrawFailing = true;
    await clickWalkChip();
    homeScreen.host.isDrawFailing = false;

    await clickWalkChip();

    expect(getWidgetText(todayWidget.getTree())).toContain('Walk ×2');
  });
});
