import { Linking, Platform } from 'react-native';

import { flushPromises } from '@/test/flushPromises';
import { setNextDocument } from '@/test/libraries/expoDocumentPicker';
import {
  contentProvider,
  File,
  listAppFiles,
  Paths,
  setUpDisk,
  writeFile,
} from '@/test/libraries/expoFileSystem';
import { receiveShare } from '@/test/libraries/expoSharing';

import { filePicker } from './filePicker';
import { incomingFiles } from './incomingFiles';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () =>
  jest.requireActual('@/test/libraries/expoDocumentPicker'),
);
jest.mock('expo-file-system', () =>
  jest.requireActual('@/test/libraries/expoFileSystem'),
);
jest.mock('expo-sharing', () =>
  jest.requireActual('@/test/libraries/expoSharing'),
);

const BYTES = Uint8Array.of(1, 2, 3);
const IS_ANDROID = Platform.OS === 'android';

setUpDisk();

function readAndClose(file) {
  const bytes = [...file.readBytes(0, file.getSizeBytes())];
  file.close();
  return { name: file.name, bytes };
}

describe('filePicker', () => {
  function pickFile(options) {
    setNextDocument('net.mp3', BYTES, options);
    return filePicker.pickFile('media');
  }

  test.each([false, true])(
    'opens the file when isPipe is %s',
    async (isPipe) => {
      expect(readAndClose(await pickFile({ isPipe }))).toEqual({
        name: 'net.mp3',
        bytes: [...BYTES],
      });
    },
  );

  test.each([false, true])(
    'leaves no copy for a kill to strand when isPipe is %s',
    async (isPipe) => {
      await pickFile({ isPipe });

      expect(listAppFiles()).toEqual([]);
    },
  );

  test('returns null if the user cancels', async () => {
    expect(await filePicker.pickFile('any')).toBeNull();
  });

  if (IS_ANDROID) {
    test('keeps the original', async () => {
      readAndClose(await pickFile());

      const [uri] = contentProvider.files.keys();
      expect(new File(uri).exists).toBe(true);
    });

    test('reads on after a garbage collection closes the descriptor', async () => {
      const file = await pickFile();

      contentProvider.collectGarbage();

      expect(readAndClose(file).bytes).toEqual([...BYTES]);
    });
  }
});

describe('incomingFiles', () => {
  function createOpenWithUrl() {
    return IS_ANDROID
      ? contentProvider.addFile('content://mail/files/my%20log.adi', BYTES)
      : writeFile(Paths.join(Paths.document, 'Inbox', 'my log.adi'), BYTES);
  }

  async function receiveFiles({ initialUrl = null, laterUrl = null }) {
    const pendingFiles = [];
    Linking.getInitialURL.mockResolvedValue(initialUrl);
    incomingFiles.addListener((pendingFile) => pendingFiles.push(pendingFile));
    if (laterUrl) {
      const [, emitUrl] = Linking.addEventListener.mock.lastCall;
      emitUrl({ url: laterUrl });
    }
    await flushPromises();
    return (await Promise.all(pendingFiles)).map(readAndClose);
  }

  test.each(['initialUrl', 'laterUrl'])(
    'opens the file of the %s',
    async (key) => {
      expect(await receiveFiles({ [key]: createOpenWithUrl() })).toEqual([
        { name: 'my log.adi', bytes: [...BYTES] },
      ]);
    },
  );

  test('leaves no copy', async () => {
    await receiveFiles({ initialUrl: createOpenWithUrl() });

    expect(listAppFiles()).toEqual([]);
  });

  test("neither opens nor deletes a file of the app's own", async () => {
    const laterUrl = writeFile(Paths.join(Paths.document, 'log.db'), BYTES);

    expect(await receiveFiles({ laterUrl })).toEqual([]);
    expect(listAppFiles()).toEqual(['log.db']);
  });

  test('removes a copy that a kill interrupted', async () => {
    writeFile(Paths.join(Paths.cache, 'imports', 'partial'), BYTES);

    await receiveFiles({});

    expect(listAppFiles()).toEqual([]);
  });

  if (IS_ANDROID) {
    test.each(['initialUrl', 'laterUrl'])(
      'opens the Share of the %s',
      async (key) => {
        const uri = contentProvider.addFile('content://media/video/17', BYTES);

        expect(await receiveFiles({ [key]: receiveShare(uri) })).toEqual([
          { name: 'Shared file', bytes: [...BYTES] },
        ]);
      },
    );

    test('opens a Share that arrived before JavaScript ran', async () => {
      receiveShare(contentProvider.addFile('content://media/video/17', BYTES));

      expect(await receiveFiles({})).toHaveLength(1);
    });
  }
});
