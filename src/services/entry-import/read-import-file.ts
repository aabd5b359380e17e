import type { ArchiveFile } from '@/domain/csv/loop-format';
import { ImportError, type ImportOptions, MAX_IMPORT_MEGABYTES } from '@/domain/import/import-error';
import type { ParsedImport } from '@/domain/import/parsed-import';
import { ArchiveError } from '@/platform/archive';
import type { Platform } from '@/platform/platform';
import { getTemporaryDirectory } from '@/services/directories';
import { runInBackground } from '@/services/run-in-background';
import type { ServiceContext } from '@/services/service-context';

/** Kept in memory, so that it can be parsed again with the user's answer to an ambiguity. */
export type ImportContent = { csvText: string } | { loopFiles: ArchiveFile[] };

const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new ImportError({ code: 'not-utf-8' }, { cause });
  }
}

async function readLoopFiles(
  { archive, files, createUuid }: Platform,
  archiveUri: string,
): Promise<ArchiveFile[]> {
  const { selectLoopPaths } = await import('@/domain/csv/loop-format');
  const entries = await archive.listEntries(archiveUri);
  const paths = selectLoopPaths(entries.map(({ path }) => path));
  if (paths.length === 0 || entries.some(({ isEncrypted }) => isEncrypted))
    throw new ImportError({ code: 'unknown-format' });
  if (entries.reduce((total, { size }) => total + size, 0) > MAX_IMPORT_BYTES)
    throw new ImportError({ code: 'file-too-large' });

  const directory = `${getTemporaryDirectory(files)}/import-${createUuid()}`;
  try {
    await archive.extract(archiveUri, directory);
    const loopFiles: ArchiveFile[] = [];
    for (const path of paths) {
      loopFiles.push({
        path,
        text: decodeText(await files.readBytes(archive.getExtractedUri(directory, path))),
      });
    }
    return loopFiles;
  } finally {
    await runInBackground('delete extracted import', () => files.delete(directory));
  }
}

/** Reads a picked document and deletes it. The content, not the name, tells a ZIP from a CSV file. */
export async function readImportFile(
  { platform }: ServiceContext,
  documentUri: string,
): Promise<ImportContent> {
  const { files } = platform;
  try {
    if ((await files.getFileSize(documentUri)) > MAX_IMPORT_BYTES)
      throw new ImportError({ code: 'file-too-large' });
    const bytes = await files.readBytes(documentUri);
    const isZip = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
    return isZip ? { loopFiles: await readLoopFiles(platform, documentUri) } : { csvText: decodeText(bytes) };
  } catch (cause) {
    throw cause instanceof ArchiveError ? new ImportError({ code: 'damaged-archive' }, { cause }) : cause;
  } finally {
    await runInBackground('delete picked import', () => files.delete(documentUri));
  }
}

export async function parseImportContent(
  content: ImportContent,
  options: ImportOptions = {},
): Promise<ParsedImport> {
  if ('csvText' in content) {
    const { parseCsvImport } = await import('@/domain/csv/parse-csv-import');
    return parseCsvImport(content.csvText, options);
  }
  const { parseLoopExport } = await import('@/domain/csv/loop-format');
  return parseLoopExport(content.loopFiles, options);
}
