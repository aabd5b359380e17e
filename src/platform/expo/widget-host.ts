import { PixelRatio } from 'react-native';
import {
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestWidgetUpdateById,
  type WidgetInfo,
} from 'react-native-android-widget';

import { WIDGET_NAMES, type WidgetHost, type WidgetInstance, type WidgetName } from '@/platform/widget-host';

import { MidnightAlarm } from '../../../modules/midnight-alarm';

function toWidgetInstance({ widgetName, widgetId, width, height }: WidgetInfo): WidgetInstance {
  return {
    name: widgetName as WidgetName,
    id: widgetId,
    width,
    height,
    fontScale: PixelRatio.getFontScale(),
  };
}

/** On iOS the library substitutes a native module that reports no widgets. */
export const expoWidgetHost: WidgetHost = {
  async listWidgets() {
    const widgetInfoLists = await Promise.all(WIDGET_NAMES.map((name) => getWidgetInfo(name)));
    return widgetInfoLists.flat().map(toWidgetInstance);
  },

  async drawWidget(widget, views) {
    await Promise.all([
      // Unlike requestWidgetUpdate, this function awaits the rendering and rejects when it fails.
      requestWidgetUpdateById({ widgetName: widget.name, widgetId: widget.id, renderWidget: () => views }),
      MidnightAlarm?.schedule(),
    ]);
  },

  registerTaskHandler(handler) {
    registerWidgetTaskHandler(async ({ widgetInfo, widgetAction, clickAction, clickActionData = {} }) => {
      if (widgetAction === 'WIDGET_DELETED') return;
      await handler({
        widget: toWidgetInstance(widgetInfo),
        click: clickAction === undefined ? null : { action: clickAction, data: clickActionData },
      });
    });
  },
};
