import * as v from 'valibot';

import { InvalidBackupError } from './backup-errors';
import { parseJson, parseWithSchema, TimestampSchema } from './field-schemas';

export const APPLICATION_ID = 'pattern-calendar';
/** Raise it when an older release would lose or misread data. Every earlier version stays readable. */
export const FORMAT_VERSION = 1;

const CountSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

/** The fields that every format version has. */
const HeaderSchema = v.object({
  application: v.literal(APPLICATION_ID),
  formatVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

const ManifestSchema = v.object({
  ...HeaderSchema.entries,
  exportedAt: TimestampSchema,
  appVersion: v.string(),
  counts: v.object({ types: CountSchema, entries: CountSchema, images: CountSchema }),
  /** The SHA-256 of data.json and of each image, by path. */
  checksums: v.record(v.string(), v.string()),
});

export type BackupManifest = v.InferOutput<typeof ManifestSchema>;
export type BackupCounts = BackupManifest['counts'];

export function parseBackupManifest(text: string): BackupManifest {
  const json = parseJson(text);
  const { formatVersion } = parseWithSchema(HeaderSchema, json, 'not-a-backup');
  if (formatVersion > FORMAT_VERSION) {
    throw new InvalidBackupError('newer-version', `formatVersion ${formatVersion} exceeds ${FORMAT_VERSION}`);
  }
  return parseWithSchema(ManifestSchema, json, 'damaged-content');
}
