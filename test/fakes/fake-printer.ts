import type { FileSystem } from '@/platform/file-system';
import type { PageLayout, Printer } from '@/platform/printer';

/** Writes the HTML itself in place of a PDF, and copies photos at their full size. */
export class FakePrinter implements Printer {
  readonly jobs: { html: string; pageLayout: PageLayout }[] = [];
  /** When set, `printToFile` rejects with it. */
  error: Error | null = null;

  constructor(private readonly files: FileSystem) {}

  async downscalePhoto(uri: string): Promise<string> {
    const copyUri = `${this.files.cacheDirectory}/downscaled-photo.jpg`;
    await this.files.copy(uri, copyUri);
    return copyUri;
  }

  async printToFile(html: string, pageLayout: PageLayout): Promise<string> {
    if (this.error) throw this.error;
    this.jobs.push({ html, pageLayout });
    const directory = `${this.files.cacheDirectory}/Print`;
    const uri = `${directory}/${this.jobs.length}.pdf`;
    await this.files.createDirectory(directory);
    await this.files.writeText(uri, html);
    return uri;
  }
}
