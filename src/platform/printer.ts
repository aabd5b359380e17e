/** Lengths are in points, 72 to the inch. */
export interface PageLayout {
  width: number;
  height: number;
  /** iOS applies it. Android reads the `@page` rule of the HTML, which must state the same margin. */
  margin: number;
}

export interface Printer {
  /** Resolves to the URI of a JPEG copy in the cache directory, which the caller deletes. `maxSide` is in pixels. */
  downscalePhoto(uri: string, maxSide: number): Promise<string>;
  /** Resolves to the URI of a new PDF file in the cache directory, which the caller moves or deletes. */
  printToFile(html: string, pageLayout: PageLayout): Promise<string>;
}
