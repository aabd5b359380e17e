import { getFileName, type WritableFileSystem } from '@test/fakes/writable-file-system';

import { type FileNode, type FileNodeStore, openFileNodeStore } from './file-node-store';

function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

/** Files as blobs in memory. With a `store`, they survive a reload. */
export class BrowserFileSystem implements WritableFileSystem {
  readonly dataDirectory = 'file:///data';
  readonly cacheDirectory = 'file:///cache';
  private readonly objectUrls = new WeakMap<Blob, string>();

  private constructor(
    private readonly nodes: Map<string, FileNode>,
    private readonly store: FileNodeStore | null,
  ) {
    nodes.set(this.dataDirectory, 'directory').set(this.cacheDirectory, 'directory');
  }

  static async open({ isPersistent }: { isPersistent: boolean }): Promise<BrowserFileSystem> {
    const store = isPersistent ? await openFileNodeStore() : null;
    return new BrowserFileSystem((await store?.loadNodes()) ?? new Map(), store);
  }

  async getAvailableBytes(): Promise<number> {
    return 64 * 1024 ** 3;
  }

  async exists(uri: string): Promise<boolean> {
    return this.nodes.has(uri);
  }

  async isDirectory(uri: string): Promise<boolean> {
    return this.nodes.get(uri) === 'directory';
  }

  async createDirectory(uri: string): Promise<void> {
    if (this.nodes.has(uri)) return;
    await this.createDirectory(getParentUri(uri));
    await this.setNode(uri, 'directory');
  }

  async listNames(directoryUri: string): Promise<string[]> {
    return [...this.nodes.keys()].filter((uri) => getParentUri(uri) === directoryUri).map(getFileName);
  }

  async getFileSize(uri: string): Promise<number> {
    return this.getBlob(uri).size;
  }

  async calculateSha256(uri: string): Promise<string> {
    const digest = await crypto.subtle.digest('SHA-256', await this.getBlob(uri).arrayBuffer());
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
  }

  async readBytes(uri: string): Promise<Uint8Array> {
    return new Uint8Array(await this.getBlob(uri).arrayBuffer());
  }

  async readBase64(uri: string): Promise<string> {
    return btoa(Array.from(await this.readBytes(uri), (byte) => String.fromCharCode(byte)).join(''));
  }

  async readText(uri: string): Promise<string> {
    return this.getBlob(uri).text();
  }

  writeText(uri: string, text: string): Promise<void> {
    return this.setNode(uri, new Blob([text]));
  }

  async writeBytes(uri: string, bytes: Uint8Array): Promise<void> {
    await this.createDirectory(getParentUri(uri));
    await this.setNode(uri, new Blob([new Uint8Array(bytes)]));
  }

  async copy(sourceUri: string, destinationUri: string): Promise<void> {
    this.assertAbsent(destinationUri);
    await this.setNode(destinationUri, this.getBlob(sourceUri));
  }

  async move(sourceUri: string, destinationUri: string): Promise<void> {
    this.assertAbsent(destinationUri);
    if (!this.nodes.has(sourceUri)) throw new Error(`Nothing exists at ${sourceUri}`);
    for (const [uri, node] of this.listTree(sourceUri)) {
      await this.setNode(destinationUri + uri.slice(sourceUri.length), node);
    }
    await this.delete(sourceUri);
  }

  async delete(uri: string): Promise<void> {
    for (const [nodeUri] of this.listTree(uri)) {
      this.nodes.delete(nodeUri);
      await this.store?.deleteNode(nodeUri);
    }
  }

  getImageUri(uri: string): string {
    const node = this.nodes.get(uri);
    // An image view reports a load error for an empty data URL, as it does for a missing file on the phone.
    if (!(node instanceof Blob)) return 'data:,';
    const objectUrl = this.objectUrls.get(node) ?? URL.createObjectURL(node);
    this.objectUrls.set(node, objectUrl);
    return objectUrl;
  }

  getBlob(uri: string): Blob {
    const node = this.nodes.get(uri);
    if (!(node instanceof Blob)) throw new Error(`No file exists at ${uri}`);
    return node;
  }

  private assertAbsent(uri: string): void {
    if (this.nodes.has(uri)) throw new Error(`${uri} already exists`);
  }

  /** A directory precedes its children. */
  private listTree(rootUri: string): [string, FileNode][] {
    return [...this.nodes].filter(([uri]) => uri === rootUri || uri.startsWith(`${rootUri}/`));
  }

  private async setNode(uri: string, node: FileNode): Promise<void> {
    if (!this.nodes.has(getParentUri(uri))) throw new Error(`The directory of ${uri} does not exist`);
    this.nodes.set(uri, node);
    await this.store?.saveNode(uri, node);
  }
}
