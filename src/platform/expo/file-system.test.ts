import { Directory, File } from 'expo-file-system';

import { expoFileSystem as files } from './file-system';

// jest-expo backs the library with its in-memory native module.
let directory;
let testCount = 0;

beforeEach(async () => {
  testCount += 1;
  directory = `${files.cacheDirectory}/test-${testCount}`;
  await files.createDirectory(directory);
});

it('has directories with no trailing slash', () => {
  expect([files.dataDirectory, files.cacheDirectory]).toEqual([
    expect.stringMatching(/\w$/),
    expect.stringMatching(/\w$/),
  ]);
});

it('reads back the text that it wrote', async () => {
  await files.writeText(`${directory}/a.txt`, 'Erkältung 🤒');

  expect(await files.readText(`${directory}/a.txt`)).toBe('Erkältung 🤒');
});

it('finds both files and directories', async () => {
  await files.writeText(`${directory}/a.txt`, 'a');

  expect(await files.exists(directory)).toBe(true);
  expect(await files.exists(`${directory}/a.txt`)).toBe(true);
  expect(await files.exists(`${directory}/b.txt`)).toBe(false);
});

it('creates missing parents and accepts an existing directory', async () => {
  await files.createDirectory(`${directory}/a/b`);
  await files.createDirectory(`${directory}/a/b`);

  expect(await files.listNames(`${directory}/a`)).toEqual(['b']);
});

it('lists a missing directory as empty', async () => {
  expect(await files.listNames(`${directory}/missing`)).toEqual([]);
});

it('rejects the size of a missing file', async () => {
  await expect(files.getFileSize(`${directory}/missing`)).rejects.toThrow('No file exists');
});

it('asks the native module for the SHA-256 digest', async () => {
  const digest = jest.spyOn(File.prototype, 'digest').mockResolvedValue('ba7816bf');

  expect(await files.calculateSha256(`${directory}/a.txt`)).toBe('ba7816bf');
  expect(digest).toHaveBeenCalledWith('SHA-256');
});

it('copies a file', async () => {
  await files.writeText(`${directory}/a.txt`, 'a');

  await files.copy(`${directory}/a.txt`, `${directory}/b.txt`);

  expect(await files.listNames(directory)).toEqual(['a.txt', 'b.txt']);
});

it('moves a file', async () => {
  await files.writeText(`${directory}/a.txt`, 'a');

  await files.move(`${directory}/a.txt`, `${directory}/b.txt`);

  expect(await files.listNames(directory)).toEqual(['b.txt']);
});

it('moves a directory to a new name', async () => {
  // Both native modules rename a directory when the destination is missing. The in-memory module cannot.
  const move = jest.spyOn(Directory.prototype, 'move').mockResolvedValue();

  await files.move(directory, `${directory}-moved`);

  const [destination] = move.mock.lastCall;
  expect(destination).toBeInstanceOf(Directory);
  expect(destination.uri).toContain(`${directory}-moved`);
});

it('refuses to move a directory into an existing one', async () => {
  await files.createDirectory(`${directory}-other`);

  await expect(files.move(directory, `${directory}-other`)).rejects.toThrow('already exists');
});

it('deletes a directory tree', async () => {
  await files.writeText(`${directory}/a.txt`, 'a');

  await files.delete(directory);

  expect(await files.exists(directory)).toBe(false);
});

it('accepts the deletion of a missing file', async () => {
  await expect(files.delete(`${directory}/missing`)).resolves.toBeUndefined();
});
