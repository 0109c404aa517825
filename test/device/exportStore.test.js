import { deleteFiles, writeFile } from '../../device/exportStore';
import { mockFileSystem } from './support/mockFileSystem';

jest.mock(
  'react-native-fs',
  () => require('./support/mockFileSystem').mockFileSystem,
);

const EXPORT_DIRECTORY = '/app/Library/Caches/exports';
const listFiles = () => [...mockFileSystem.files.keys()];
const readExport = fileName =>
  mockFileSystem.readFile(`${EXPORT_DIRECTORY}/${fileName}`, 'utf8');

beforeEach(mockFileSystem.reset);

test('text parts are written in order as UTF-8', async () => {
  await writeFile('a.csv', ['\uFEFFname\n', 'Éclair 🐍']);

  expect(await readExport('a.csv')).toBe('\uFEFFname\nÉclair 🐍');
});

test('text parts may come from an async generator', async () => {
  async function* generateParts() {
    yield 'first,';
    yield 'second';
  }

  await writeFile('a.csv', generateParts());

  expect(await readExport('a.csv')).toBe('first,second');
});

test('a new export deletes the earlier one', async () => {
  await writeFile('a.csv', ['old']);

  await writeFile('b.csv', ['new']);

  expect(listFiles()).toEqual([`${EXPORT_DIRECTORY}/b.csv`]);
});

test('a deletion requested during a write waits for it', async () => {
  let deletion;
  let textBeforeDeletion;
  async function* generateParts() {
    yield 'first,';
    deletion = deleteFiles();
    yield 'second';
    textBeforeDeletion = await readExport('a.csv');
  }

  await writeFile('a.csv', generateParts());
  await deletion;

  expect(textBeforeDeletion).toBe('first,second');
});

test('the URI of an export is percent-encoded', async () => {
  expect(await writeFile('BP #2.csv', ['text'])).toEqual({
    fileName: 'BP #2.csv',
    uri: `file://${EXPORT_DIRECTORY}/BP%20%232.csv`,
  });
});

test('deleteFiles deletes the export', async () => {
  await writeFile('a.csv', ['text']);

  await deleteFiles();

  expect(listFiles()).toEqual([]);
});

test('deleteFiles deletes the copies that the pickers made, and nothing else', async () => {
  await mockFileSystem.mkdir('/app/tmp/com.scutewise.app-Inbox');
  await mockFileSystem.writeFile('/app/tmp/com.scutewise.app-Inbox/a.csv', '');
  await mockFileSystem.writeFile('/app/tmp/5F2A.jpg', '');
  await mockFileSystem.writeFile(
    '/app/tmp/rn_image_picker_lib_temp_1.webp',
    '',
  );
  await mockFileSystem.writeFile('/app/tmp/database.lck', '');

  await deleteFiles();

  expect(listFiles()).toEqual(['/app/tmp/database.lck']);
});
