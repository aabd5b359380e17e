import { memo, type ReactElement, useCallback, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, useColorScheme, View } from 'react-native';

import type { WidgetInstance, WidgetName } from '@/platform/widget-host';
import type { FakeWidgetHost, WidgetNode, WidgetSize } from '@test/fakes/fake-widget-host';

import { WidgetNodeView } from './widget-node-view';

// The default sizes on a typical launcher, and then smaller ones down to the minimum.
const PREVIEW_WIDGETS: [WidgetName, WidgetSize][] = [
  ['MonthWidget', { width: 344, height: 420 }],
  ['TodayWidget', { width: 344, height: 204 }],
  ['TodayWidget', { width: 166, height: 204 }],
  ['TodayWidget', { width: 140, height: 110 }],
  ['MonthWidget', { width: 250, height: 250 }],
  ['TodayWidget', { width: 344, height: 204, fontScale: 2 }],
];
const WALLPAPER_COLORS = { light: '#6485A0', dark: '#26384A' };

interface PreviewWidgetProps {
  widget: WidgetInstance;
  tree: WidgetNode | undefined;
  onClick: (widget: WidgetInstance, node: WidgetNode) => void;
}

const PreviewWidget = memo(function PreviewWidget({
  widget,
  tree,
  onClick,
}: PreviewWidgetProps): ReactElement {
  return (
    <View style={{ width: widget.width, height: widget.height }}>
      {tree && <WidgetNodeView node={tree} onClick={(node) => onClick(widget, node)} />}
    </View>
  );
});

interface WidgetPreviewProps {
  /** Its task handler must be registered. */
  host: FakeWidgetHost;
  /** Called when a click opens the app at a link. */
  onOpenUri: (uri: string) => void;
}

/** A home screen that shows the trees which the widget task handler draws. */
export function WidgetPreview({ host, onOpenUri }: WidgetPreviewProps): ReactElement {
  const theme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [widgets, setWidgets] = useState<WidgetInstance[]>([]);

  useEffect(() => {
    const unsubscribe = host.subscribeToDraws(() => {
      if (host.treesByWidgetId.size === PREVIEW_WIDGETS.length) void host.listWidgets().then(setWidgets);
    });
    for (const [name, size] of PREVIEW_WIDGETS) void host.addWidget(name, size);
    return () => {
      unsubscribe();
      host.removeWidgets();
    };
  }, [host]);

  const handleClick = useCallback(
    (widget: WidgetInstance, node: WidgetNode): void => {
      if (node.props.clickAction === 'OPEN_URI') onOpenUri(String(node.props.clickActionData?.uri));
      else void host.clickNode(widget, node);
    },
    [host, onOpenUri],
  );

  // The native renderer lays out from left to right in every language.
  return (
    <ScrollView style={{ backgroundColor: WALLPAPER_COLORS[theme] }}>
      <View {...{ dir: 'ltr' }} style={styles.homeScreen}>
        {widgets.map((widget) => (
          <PreviewWidget
            key={widget.id}
            widget={widget}
            tree={host.treesByWidgetId.get(widget.id)?.[theme]}
            onClick={handleClick}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  homeScreen: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 12,
    paddingVertical: 48,
  },
});
