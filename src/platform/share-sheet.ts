export interface ShareSheet {
  /** Resolves when the sheet closes, whether or not the file was saved. */
  shareFile(uri: string, mimeType: 'application/zip' | 'application/pdf' | 'text/csv'): Promise<void>;
}
