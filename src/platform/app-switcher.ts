export interface AppSwitcher {
  /** Hides the app's preview in the app switcher. On Android it also blocks screenshots. */
  hidePreview(): Promise<void>;
  showPreview(): Promise<void>;
}
