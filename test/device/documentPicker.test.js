import { pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import { pickFile, saveFile } from '../../device/documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({
  FileSystem: { readFile: jest.fn() },
}));

const createError = code => Object.assign(new Error(code), { code });

// For invalid bytes, Android's decoder substitutes U+FFFD and iOS's rejects.
function mockPickedBytes(bytes) {
  pick.mockResolvedValue([
    { uri: 'content://files/1', name: 'a.csv', size: bytes.length },
  ]);
  FileSystem.readFile.mockImplementation(async () =>
    new TextDecoder('utf-8', { fatal: Platform.OS === 'ios' }).decode(bytes),
  );
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('pickFile', () => {
  test('gives the name and the size without reading the file', async () => {
    mockPickedBytes(Buffer.from('name'));

    expect(await pickFile()).toMatchObject({ name: 'a.csv', size: 4 });
    expect(FileSystem.readFile).not.toHaveBeenCalled();
  });

  test('accepts a provider that gives no name or size', async () => {
    pick.mockResolvedValue([{ uri: 'content://1', name: null, size: null }]);

    expect(await pickFile()).toMatchObject({ name: '', size: 0 });
  });

  test('resolves to null when cancelled', async () => {
    pick.mockRejectedValue(createError('OPERATION_CANCELED'));

    expect(await pickFile()).toBeNull();
  });

  test('rejects for any other picker error', async () => {
    pick.mockRejectedValue(createError('NULL_PRESENTER'));

    await expect(pickFile()).rejects.toThrow('NULL_PRESENTER');
  });
});

describe.each(['android', 'ios'])('readText on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('decodes UTF-8', async () => {
    mockPickedBytes(Buffer.from('Éclair 🐍'));
    const file = await pickFile();

    expect(await file.readText()).toBe('Éclair 🐍');
  });

  test('rejects Latin-1 text with NOT_UTF8', async () => {
    mockPickedBytes(Buffer.from('Éclair', 'latin1'));
    const file = await pickFile();

    await expect(file.readText()).rejects.toMatchObject({ code: 'NOT_UTF8' });
  });
});

test('a failure of an Android provider is not reported as NOT_UTF8', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockPickedBytes(Buffer.from('name'));
  FileSystem.readFile.mockRejectedValue(createError('EUNSPECIFIED'));
  const file = await pickFile();

  await expect(file.readText()).rejects.toMatchObject({ code: 'EUNSPECIFIED' });
});

describe('saveFile', () => {
  const FILE = { fileName: 'a.csv', uri: 'file:///cache/exports/a.csv' };
  const saveCsv = () => saveFile(FILE, { mimeType: 'text/csv' });

  test('saves a copy under the name of the file', async () => {
    saveDocuments.mockResolvedValue([{ uri: 'content://2', error: null }]);

    expect(await saveCsv()).toBe(true);
    expect(saveDocuments).toHaveBeenLastCalledWith({
      sourceUris: [FILE.uri],
      fileName: 'a.csv',
      mimeType: 'text/csv',
      copy: true,
    });
  });

  test('resolves to false when cancelled', async () => {
    saveDocuments.mockRejectedValue(createError('OPERATION_CANCELED'));

    expect(await saveCsv()).toBe(false);
  });

  test('rejects when the result carries an error', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No data was copied' }]);

    await expect(saveCsv()).rejects.toThrow('No data was copied');
  });
});
