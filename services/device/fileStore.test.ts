import { utimesSync } from 'node:fs';

import { File, Paths, setUpDisk } from '@/test/libraries/expoFileSystem';

import { fileStore } from './fileStore';

jest.mock('expo-file-system', () =>
  jest.requireActual('@/test/libraries/expoFileSystem'),
);

const FILE_NAME = 'first session.wav';

let uri;

setUpDisk();
beforeEach(() => {
  uri = fileStore.getUri('recordings', FILE_NAME);
});

function writeFile(bytes) {
  const file = fileStore.createFile(uri);
  file.writeBytes(0, Uint8Array.from(bytes));
  file.close();
}

function readFile(offset = 0) {
  const file = fileStore.openForReading(uri);
  const bytes = file.readBytes(offset, file.getSizeBytes());
  file.close();
  return [...bytes];
}

test.each([
  ['recordings', 'document'],
  ['exports', 'cache'],
])('%s are in the %s directory', (directory, parent) => {
  expect(fileStore.getUri(directory, 'a')).toBe(
    `${Paths[parent].uri}/${directory}/a`,
  );
});

test('a directory that does not exist yet has no files', () => {
  expect(fileStore.listFiles('recordings')).toEqual([]);
});

test('listFiles gives the name, size and modification time', () => {
  writeFile([1, 2, 3]);
  utimesSync(new File(uri).path, 5, 5);

  expect(fileStore.listFiles('recordings')).toMatchObject([
    { name: FILE_NAME, sizeBytes: 3, modifiedAtMs: 5000 },
  ]);
});

test('createFile replaces an existing file', () => {
  writeFile([1, 2, 3]);
  writeFile([4]);

  expect(readFile()).toEqual([4]);
});

test('writeBytes overwrites at an offset and keeps the rest', () => {
  const file = fileStore.createFile(uri);
  file.writeBytes(0, Uint8Array.of(1, 2, 3));

  file.writeBytes(1, Uint8Array.of(9));
  file.close();

  expect(readFile()).toEqual([1, 9, 3]);
});

test('readBytes stops at the end of the file', () => {
  writeFile([1, 2, 3]);

  expect(readFile(2)).toEqual([3]);
});

test('deleteFile removes the file', () => {
  writeFile([1]);

  fileStore.deleteFile(uri);

  expect(fileStore.hasFile(uri)).toBe(false);
});

test('a write to a closed file does not reach the native handle', () => {
  const file = fileStore.createFile(uri);
  file.close();

  expect(() => file.writeBytes(0, Uint8Array.of(1))).toThrow('File is closed');
});

test('deleteFile ignores a missing file', () => {
  expect(() => fileStore.deleteFile(uri)).not.toThrow();
});

test.each([0, 5e9, null])('getFreeBytes passes on %s', (freeBytes) => {
  Paths.availableDiskSpace = freeBytes;

  expect(fileStore.getFreeBytes()).toBe(freeBytes);
});
