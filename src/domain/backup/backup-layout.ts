import { InvalidBackupError } from './backup-errors';

export const MANIFEST_PATH = 'manifest.json';
export const DATA_PATH = 'data.json';
export const IMAGE_DIRECTORY_NAME = 'images';

export const BYTES_PER_MEGABYTE = 1_000_000;
/** Both JSON files are read into memory. */
export const MAX_JSON_BYTES = 200 * BYTES_PER_MEGABYTE;
export const MAX_OTHER_FILE_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAX_FILE_COUNT = 200_000;

export interface ListedFile {
  /** As stored in the archive. */
  path: string;
  size: number;
}

/** The files of a backup, by their path relative to the directory that holds the manifest. */
export type BackupListing = ReadonlyMap<string, ListedFile>;

export function getImagePath(photoPath: string): string {
  return `${IMAGE_DIRECTORY_NAME}/${photoPath}`;
}

function normalizePath(path: string): string {
  return path.replace(/\\/g, '/');
}

function isUnsafePath(path: string): boolean {
  return /^([a-z]:)?\/|(^|\/)\.\.(\/|$)|\0/i.test(normalizePath(path));
}

/** Empty, or the wrapping directories that a computer added, with a trailing slash. */
function findRootPrefix(paths: readonly string[]): string {
  const prefixes = paths
    .filter((path) => `/${path}`.endsWith(`/${MANIFEST_PATH}`) && !path.startsWith('__MACOSX/'))
    .map((path) => path.slice(0, -MANIFEST_PATH.length));
  const [prefix] = prefixes;
  if (prefix === undefined) throw new InvalidBackupError('not-a-backup', `${MANIFEST_PATH} is missing`);
  if (prefixes.length === 1) return prefix;

  const pathSet = new Set(paths);
  const backupCount = prefixes.filter((candidate) => pathSet.has(candidate + DATA_PATH)).length;
  const reason = backupCount > 0 ? 'several-backups' : 'not-a-backup';
  throw new InvalidBackupError(reason, `${MANIFEST_PATH} occurs ${prefixes.length} times`);
}

/** Checks what is known before extraction: the paths, the sizes and the presence of a manifest. */
export function parseBackupListing(files: readonly ListedFile[]): BackupListing {
  const unsafeFile = files.find(({ path }) => isUnsafePath(path));
  if (unsafeFile) throw new InvalidBackupError('unsafe-path', `${unsafeFile.path} is outside the archive`);
  const rootPrefix = findRootPrefix(files.map(({ path }) => normalizePath(path)));
  if (files.length > MAX_FILE_COUNT) {
    throw new InvalidBackupError('too-large', `${files.length} files exceed the limit of ${MAX_FILE_COUNT}`);
  }

  const listing = new Map<string, ListedFile>();
  for (const file of files) {
    const path = normalizePath(file.path);
    const maxBytes = path.endsWith('.json') ? MAX_JSON_BYTES : MAX_OTHER_FILE_BYTES;
    if (file.size > maxBytes) {
      throw new InvalidBackupError('too-large', `${path} has ${file.size} bytes; the limit is ${maxBytes}`);
    }
    if (path.startsWith(rootPrefix)) listing.set(path.slice(rootPrefix.length), file);
  }
  return listing;
}
