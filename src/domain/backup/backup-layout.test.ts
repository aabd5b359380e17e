import { MAX_FILE_COUNT, MAX_JSON_BYTES, MAX_OTHER_FILE_BYTES, parseBackupListing } from './backup-layout';

const MANIFEST = { path: 'manifest.json', size: 300 };

function expectRefusal(files, reason) {
  expect(() => parseBackupListing(files)).toThrow(expect.objectContaining({ reason }));
}

it.each(['../a', 'images/../../a', '..\\a', '/etc/a', 'C:\\a', 'a/..', 'a\0b'])(
  'refuses the path %j',
  (path) => {
    expectRefusal([MANIFEST, { path, size: 1 }], 'unsafe-path');
  },
);

it('accepts dots that are part of a name', () => {
  const listing = parseBackupListing([{ path: 'backup../manifest.json', size: 300 }]);

  expect([...listing.keys()]).toEqual(['manifest.json']);
});

it('accepts files at the size limits', () => {
  const listing = parseBackupListing([
    MANIFEST,
    { path: 'data.json', size: MAX_JSON_BYTES },
    { path: 'images/a.jpg', size: MAX_OTHER_FILE_BYTES },
  ]);

  expect(listing.size).toBe(3);
});

it('refuses a data.json past its limit', () => {
  expectRefusal([MANIFEST, { path: 'data.json', size: MAX_JSON_BYTES + 1 }], 'too-large');
});

it('refuses an image past its limit', () => {
  expectRefusal([MANIFEST, { path: 'images/a.jpg', size: MAX_OTHER_FILE_BYTES + 1 }], 'too-large');
});

it('refuses too many files', () => {
  const images = Array.from({ length: MAX_FILE_COUNT }, (_, index) => ({
    path: `images/${index}.jpg`,
    size: 1,
  }));

  expectRefusal([MANIFEST, ...images], 'too-large');
});

it('refuses to choose between two backups in one archive', () => {
  const paths = ['may/manifest.json', 'may/data.json', 'june/manifest.json', 'june/data.json'];

  expectRefusal(
    paths.map((path) => ({ path, size: 1 })),
    'several-backups',
  );
});
