import { AppRegistry, PixelRatio } from 'react-native';
import { TextWidget } from 'react-native-android-widget';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';

import { expoWidgetHost } from './widget-host';
import { MidnightAlarm } from '../../../modules/midnight-alarm';

// Only the native modules are replaced. The library's JavaScript runs.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() },
}));
jest.mock('../../../modules/midnight-alarm', () => ({ MidnightAlarm: { schedule: jest.fn() } }));

const MONTH_INFO = { widgetName: 'MonthWidget', widgetId: 4, width: 320, height: 360 };
const TODAY_INFO = { widgetName: 'TodayWidget', widgetId: 5, width: 320, height: 160 };
const TODAY_WIDGET = { name: 'TodayWidget', id: 5, width: 320, height: 160, fontScale: 1.3 };
const VIEWS = { light: <TextWidget text="light" />, dark: <TextWidget text="dark" /> };

async function runHeadlessTask(taskData) {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  const handler = jest.fn();
  expoWidgetHost.registerTaskHandler(handler);
  const [, provideTask] = registerHeadlessTask.mock.lastCall;
  await provideTask()({ ...TODAY_INFO, ...taskData });
  return handler;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1.3);
  AndroidWidget.getWidgetInfo.mockImplementation(async (name) =>
    [MONTH_INFO, TODAY_INFO].filter(({ widgetName }) => widgetName === name),
  );
});

it('lists the widgets of both kinds', async () => {
  expect(await expoWidgetHost.listWidgets()).toEqual([
    { name: 'MonthWidget', id: 4, width: 320, height: 360, fontScale: 1.3 },
    TODAY_WIDGET,
  ]);
});

it('has sent both themes to the native module when drawWidget resolves', async () => {
  await expoWidgetHost.drawWidget(TODAY_WIDGET, VIEWS);

  expect(AndroidWidget.drawWidgetById.mock.calls).toMatchObject([
    [{ light: { props: { text: 'light' } }, dark: { props: { text: 'dark' } } }, 'TodayWidget', 5],
  ]);
});

it('schedules the midnight alarm with each drawing', async () => {
  await expoWidgetHost.drawWidget(TODAY_WIDGET, VIEWS);

  expect(MidnightAlarm.schedule).toHaveBeenCalledTimes(1);
});

it('rejects when a view cannot be built', async () => {
  const FailingView = () => {
    throw new Error('view failed');
  };

  await expect(expoWidgetHost.drawWidget(TODAY_WIDGET, { ...VIEWS, dark: <FailingView /> })).rejects.toThrow(
    'view failed',
  );
});

it.each(['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'])(
  'passes %s on as a redraw',
  async (widgetAction) => {
    expect(await runHeadlessTask({ widgetAction })).toHaveBeenCalledWith({
      widget: TODAY_WIDGET,
      click: null,
    });
  },
);

it('passes a click on with its parsed data', async () => {
  const handler = await runHeadlessTask({
    widgetAction: 'WIDGET_CLICK',
    clickAction: 'LOG',
    clickActionData: '{"typeId":"a"}',
  });

  expect(handler).toHaveBeenCalledWith({
    widget: TODAY_WIDGET,
    click: { action: 'LOG', data: { typeId: 'a' } },
  });
});

it('ignores the deletion of a widget', async () => {
  expect(await runHeadlessTask({ widgetAction: 'WIDGET_DELETED' })).not.toHaveBeenCalled();
});
