import { createHash } from 'node:crypto';

import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js';

import type { BackupData } from '@/domain/backup/backup-data';
import type { BackupManifest } from '@/domain/backup/backup-manifest';

export type FileContents = Record<string, Uint8Array | string>;

export async function unzipFiles(archive: Uint8Array): Promise<Record<string, Buffer>> {
  const files: Record<string, Buffer> = {};
  for (const entry of await new ZipReader(new Uint8ArrayReader(archive)).getEntries()) {
    if (!entry.directory) files[entry.filename] = Buffer.from(await entry.getData(new Uint8ArrayWriter()));
  }
  return files;
}

/** The files are stored uncompressed, so a test can find their bytes in the result. */
export async function zipFiles(files: FileContents): Promise<Uint8Array> {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { level: 0 });
  for (const [path, content] of Object.entries(files)) {
    await writer.add(path, new Uint8ArrayReader(new Uint8Array(Buffer.from(content))));
  }
  return writer.close();
}

/** Applies `edit` to the two JSON documents, and keeps the checksum of data.json valid. */
export async function editBackup(
  archive: Uint8Array,
  edit: (documents: { manifest: BackupManifest; data: BackupData }) => void,
): Promise<Uint8Array> {
  const files = await unzipFiles(archive);
  const manifest = JSON.parse(String(files['manifest.json']));
  const data = JSON.parse(String(files['data.json']));
  edit({ manifest, data });
  const dataText = JSON.stringify(data);
  manifest.checksums['data.json'] = createHash('sha256').update(dataText).digest('hex');
  return zipFiles({ ...files, 'manifest.json': JSON.stringify(manifest), 'data.json': dataText });
}
