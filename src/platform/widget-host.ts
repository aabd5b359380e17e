import type { JSX } from 'react';

/** The same names are declared in app.config.ts. */
export const WIDGET_NAMES = ['MonthWidget', 'TodayWidget'] as const;

export type WidgetName = (typeof WIDGET_NAMES)[number];

/** One widget on the home screen. Its size is in density-independent pixels. */
export interface WidgetInstance {
  name: WidgetName;
  id: number;
  width: number;
  height: number;
  /** The system's text size setting, where 1 is the default. */
  fontScale: number;
}

/** The launcher shows the element that matches the system theme. */
export interface WidgetViews {
  light: JSX.Element;
  dark: JSX.Element;
}

export interface WidgetTask {
  widget: WidgetInstance;
  /** Null when the system asks for a redraw: the widget was added or resized, or an update is due. */
  click: { action: string; data: Record<string, unknown> } | null;
}

export type WidgetTaskHandler = (task: WidgetTask) => Promise<void>;

/** The Android home screen. On iOS it has no widgets and starts no tasks. */
export interface WidgetHost {
  listWidgets(): Promise<WidgetInstance[]>;
  drawWidget(widget: WidgetInstance, views: WidgetViews): Promise<void>;
  /** Call it while the entry module loads: a task can start the process, with no React tree. */
  registerTaskHandler(handler: WidgetTaskHandler): void;
}
