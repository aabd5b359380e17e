export interface DeepLinks {
  /** The URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (url: string) => void): () => void;
}
