/// <reference path="./build-widget-tree.d.ts" />
import { buildWidgetTree } from 'react-native-android-widget/lib/commonjs/api/build-widget-tree.js';
import type { CommonInternalProps } from 'react-native-android-widget/lib/typescript/widgets/utils/common-internal.props';

import type {
  WidgetHost,
  WidgetInstance,
  WidgetName,
  WidgetTaskHandler,
  WidgetViews,
} from '@/platform/widget-host';

/** A node of the tree that the library sends to its native renderer. */
export interface WidgetNode {
  type: string;
  props: CommonInternalProps & {
    orientation?: 'VERTICAL' | 'HORIZONTAL';
    gravity?: number;
    separator?: { size: number };
    text?: string;
    color?: string;
    fontSize?: number;
    fontWeight?: string;
    textAlign?: 'left' | 'center' | 'right';
    maxLines?: number;
    truncate?: string;
  };
  children: WidgetNode[];
}

export interface WidgetSize {
  width: number;
  height: number;
  fontScale?: number;
}

export interface WidgetTrees {
  light: WidgetNode;
  dark: WidgetNode;
}

export class FakeWidgetHost implements WidgetHost {
  /** The latest drawing of each widget, by widget id. */
  readonly treesByWidgetId = new Map<number, WidgetTrees>();
  /** The links that clicks have opened. */
  readonly openedUris: string[] = [];
  isDrawFailing = false;
  private readonly drawListeners = new Set<() => void>();
  private readonly widgets: WidgetInstance[] = [];
  private taskHandler: WidgetTaskHandler | null = null;

  async addWidget(name: WidgetName, size: WidgetSize): Promise<WidgetInstance> {
    const widget = { name, id: this.widgets.length + 1, fontScale: 1, ...size };
    this.widgets.push(widget);
    await this.taskHandler?.({ widget, click: null });
    return widget;
  }

  removeWidgets(): void {
    this.widgets.length = 0;
    this.treesByWidgetId.clear();
  }

  /** Returns a function that removes `listener`. */
  subscribeToDraws(listener: () => void): () => void {
    this.drawListeners.add(listener);
    return () => this.drawListeners.delete(listener);
  }

  async resizeWidget(widget: WidgetInstance, size: WidgetSize): Promise<void> {
    await this.taskHandler?.({ widget: Object.assign(widget, size), click: null });
  }

  /** The system's update broadcast, which arrives at midnight and every 30 minutes. */
  async broadcastUpdate(): Promise<void> {
    await Promise.all(this.widgets.map((widget) => this.taskHandler?.({ widget, click: null })));
  }

  /** As in the library, OPEN_URI is handled natively and starts no task. */
  async clickNode(widget: WidgetInstance, { props }: WidgetNode): Promise<void> {
    const { clickAction, clickActionData = {} } = props;
    if (clickAction === undefined) throw new Error('The node has no clickAction');
    if (clickAction === 'OPEN_URI') this.openedUris.push(String(clickActionData.uri));
    else if (clickAction !== 'OPEN_APP') {
      await this.taskHandler?.({ widget, click: { action: clickAction, data: clickActionData } });
    }
  }

  async listWidgets(): Promise<WidgetInstance[]> {
    return [...this.widgets];
  }

  async drawWidget(widget: WidgetInstance, { light, dark }: WidgetViews): Promise<void> {
    if (this.isDrawFailing) throw new Error(`Drawing widget ${widget.id} failed`);
    this.treesByWidgetId.set(widget.id, {
      light: buildWidgetTree(light) as WidgetNode,
      dark: buildWidgetTree(dark) as WidgetNode,
    });
    for (const listener of this.drawListeners) listener();
  }

  registerTaskHandler(handler: WidgetTaskHandler): void {
    this.taskHandler = handler;
  }
}
