export interface PickedDocument {
  /** A copy in the cache directory, which the caller deletes. */
  uri: string;
  name: string;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
