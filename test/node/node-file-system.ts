import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { WritableFileSystem } from '@test/fakes/writable-file-system';

const rootPaths: string[] = [];

/** Deletes the files of every NodeFileSystem that this process or test file created. */
export function deleteTestFiles(): void {
  for (const rootPath of rootPaths.splice(0)) fs.rmSync(rootPath, { recursive: true, force: true });
}

// Jest does not emit this event to a test file, so its setup calls deleteTestFiles.
process.once('exit', deleteTestFiles);

/** Real files in a new temporary directory. */
export class NodeFileSystem implements WritableFileSystem {
  readonly dataDirectory: string;
  readonly cacheDirectory: string;
  /** The result of getAvailableBytes. */
  availableBytes = 64 * 1024 ** 3;

  constructor() {
    const rootPath = fs.mkdtempSync(join(tmpdir(), 'pattern-calendar-'));
    rootPaths.push(rootPath);
    this.dataDirectory = `${pathToFileURL(rootPath).href}/data`;
    this.cacheDirectory = `${pathToFileURL(rootPath).href}/cache`;
    fs.mkdirSync(fileURLToPath(this.dataDirectory));
    fs.mkdirSync(fileURLToPath(this.cacheDirectory));
  }

  async getAvailableBytes(): Promise<number> {
    return this.availableBytes;
  }

  async exists(uri: string): Promise<boolean> {
    return fs.existsSync(fileURLToPath(uri));
  }

  async isDirectory(uri: string): Promise<boolean> {
    return fs.statSync(fileURLToPath(uri)).isDirectory();
  }

  async createDirectory(uri: string): Promise<void> {
    fs.mkdirSync(fileURLToPath(uri), { recursive: true });
  }

  async listNames(directoryUri: string): Promise<string[]> {
    const path = fileURLToPath(directoryUri);
    return fs.existsSync(path) ? Array.from(fs.readdirSync(path)) : [];
  }

  async getFileSize(uri: string): Promise<number> {
    return fs.statSync(fileURLToPath(uri)).size;
  }

  async calculateSha256(uri: string): Promise<string> {
    return createHash('sha256')
      .update(fs.readFileSync(fileURLToPath(uri)))
      .digest('hex');
  }

  async readBytes(uri: string): Promise<Uint8Array> {
    return new Uint8Array(fs.readFileSync(fileURLToPath(uri)));
  }

  async readBase64(uri: string): Promise<string> {
    return fs.readFileSync(fileURLToPath(uri), 'base64');
  }

  async readText(uri: string): Promise<string> {
    return fs.readFileSync(fileURLToPath(uri), 'utf8');
  }

  async writeText(uri: string, text: string): Promise<void> {
    fs.writeFileSync(fileURLToPath(uri), text);
  }

  async writeBytes(uri: string, bytes: Uint8Array): Promise<void> {
    fs.mkdirSync(dirname(fileURLToPath(uri)), { recursive: true });
    fs.writeFileSync(fileURLToPath(uri), bytes);
  }

  async copy(sourceUri: string, destinationUri: string): Promise<void> {
    fs.copyFileSync(fileURLToPath(sourceUri), fileURLToPath(destinationUri), fs.constants.COPYFILE_EXCL);
  }

  async move(sourceUri: string, destinationUri: string): Promise<void> {
    const destinationPath = fileURLToPath(destinationUri);
    if (fs.existsSync(destinationPath)) throw new Error(`destinationUri ${destinationUri} already exists`);
    fs.renameSync(fileURLToPath(sourceUri), destinationPath);
  }

  async delete(uri: string): Promise<void> {
    fs.rmSync(fileURLToPath(uri), { recursive: true, force: true });
  }

  getImageUri(uri: string): string {
    return uri;
  }
}
