import { MAX_BACKUP_BYTES } from '../../../services/backup/backupFormat';
import { readBackup } from '../../../services/backup/readBackup';
import {
  NOW,
  buildHabitat,
  buildHistory,
  buildSnapshot,
  buildWeight,
} from '../../builders';
import { buildPickedFile } from '../../fakeDeviceServices';
import {
  buildBackupText,
  encodeBase64,
  readBackupText,
} from '../../support/backupFiles';

const PHOTOS = { 'ember.jpg': encodeBase64('Ember’s photo') };

const buildEmberSnapshot = () =>
  buildSnapshot([
    buildHistory({
      snake: { photoUri: 'ember.jpg' },
      weights: [buildWeight()],
    }),
  ]);

const buildEmberText = () =>
  buildBackupText(buildEmberSnapshot(), { photos: PHOTOS });

/** Reads a valid backup after `changeEntries` has mutated its parsed lines. */
async function readChangedEntries(changeEntries) {
  const lines = (await buildEmberText()).trimEnd().split('\n');
  const entries = lines.map(line => JSON.parse(line));
  changeEntries(entries);
  return readBackupText(entries.map(entry => JSON.stringify(entry)).join('\n'));
}

/** Reads a backup whose counts are right after `changeRecords` has run. */
async function readChangedRecords(changeRecords) {
  const snapshot = buildEmberSnapshot();
  changeRecords(snapshot.records);
  return readBackupText(await buildBackupText(snapshot));
}

const findPhoto = entries => entries.find(entry => entry.kind === 'photo');

const expectDamage = (result, message) =>
  expect(result).rejects.toMatchObject({
    code: 'damaged',
    message: expect.stringContaining(message),
  });

describe('a valid backup', () => {
  test('has its creation time as lastBackupAt', async () => {
    const backup = await readBackupText(await buildEmberText());

    expect(backup.settings.lastBackupAt).toBe(NOW.toISOString());
  });

  test('is read with Windows line endings', async () => {
    const text = (await buildEmberText()).replaceAll('\n', '\r\n');

    expect((await readBackupText(text)).records.snakes).toHaveLength(1);
  });

  test('is read with a record dated after today in this time zone', async () => {
    const weight = buildWeight({ date: '2999-01-01' });

    const backup = await readChangedRecords(records => {
      records.weights = [weight];
    });

    expect(backup.records.weights).toEqual([weight]);
  });

  test('reports progress up to 1, once for each entry', async () => {
    const onProgress = jest.fn();

    await readBackupText(await buildEmberText(), onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([0.2, 0.4, 0.6, 0.8, 1]);
  });
});

describe('a file that is refused', () => {
  test('is not read when its size is above the limit', async () => {
    const file = { ...buildPickedFile('a', ''), size: MAX_BACKUP_BYTES + 1 };

    await expect(readBackup(file, {})).rejects.toMatchObject({
      code: 'tooLarge',
    });
    expect(file.readText).not.toHaveBeenCalled();
  });

  test('is truncated wherever it ends before the closing brace', async () => {
    const text = (await buildEmberText()).trimEnd();
    const codes = new Set();

    for (let length = 0; length < text.length; length += 1) {
      const result = await readBackupText(text.slice(0, length)).catch(
        error => error,
      );
      codes.add(result.code);
    }

    expect([...codes]).toEqual(['truncated']);
  });

  test.each([
    ['a CSV file', 'name,species\nEmber,Corn snake\n'],
    ['another app’s JSON', '{"format":"other","version":1}\n'],
    ['a JSON array', '[]'],
  ])('is foreign when it is %s', async (description, text) => {
    await expect(readBackupText(text)).rejects.toMatchObject({
      code: 'foreign',
    });
  });

  test('is foreign when it is not UTF-8', async () => {
    const file = buildPickedFile('photo.jpg', '');
    file.readText.mockRejectedValue({ code: 'NOT_UTF8' });

    await expect(readBackup(file, {})).rejects.toMatchObject({
      code: 'foreign',
    });
  });

  test('is of a newer version whatever follows its header', async () => {
    const text = '{"format":"scutewise-backup","version":2}\nnew layout';

    await expect(readBackupText(text)).rejects.toMatchObject({
      code: 'newerVersion',
    });
  });
});

describe('a backup is damaged', () => {
  test.each([
    ['version', 0],
    ['createdAt', null],
    ['createdAt', 'yesterday'],
    ['isComplete', 'yes'],
    ['settings', null],
    ['settings', { tempUnit: 'K', reminderTime: null }],
  ])('when the header’s %s is %j', async (field, value) => {
    const result = readChangedEntries(([header]) => {
      header[field] = value;
    });

    await expectDamage(result, 'Header');
  });

  test('when a line is not JSON', async () => {
    const text = (await buildEmberText()).replace('"weights",', '"weights"');

    await expectDamage(readBackupText(text), 'neither records nor a photo');
  });

  test('when a line is missing', async () => {
    const result = readChangedEntries(entries => entries.splice(4, 1));

    await expectDamage(result, 'Found 0 weights, expected 1');
  });

  test('when a record type is unknown', async () => {
    const result = readChangedEntries(entries => {
      entries[4].type = 'clutches';
    });

    await expectDamage(result, 'neither records nor a photo');
  });

  test('when a record is null', async () => {
    const result = readChangedRecords(records => records.weights.push(null));

    await expectDamage(result, 'invalid field');
  });

  test('when a field has the wrong type', async () => {
    const result = readChangedRecords(records => {
      records.weights[0].grams = '200';
    });

    await expectDamage(result, 'invalid field grams');
  });

  test('when two records have one id', async () => {
    const result = readChangedRecords(({ weights }) =>
      weights.push(weights[0]),
    );

    await expectDamage(result, 'duplicate id');
  });

  test('when a log has no snake', async () => {
    const result = readChangedRecords(({ weights }) =>
      weights.push(buildWeight({ snakeId: 'absent' })),
    );

    await expectDamage(result, 'unknown snakeId absent');
  });

  test('when a snake has two habitats', async () => {
    const result = readChangedRecords(({ habitats }) =>
      habitats.push(buildHabitat({ id: 'second' })),
    );

    await expectDamage(result, 'second habitat');
  });

  test('when a snake’s photoUri is a path', async () => {
    const result = readChangedEntries(entries => {
      entries[1].records[0].photoUri = '../ember.jpg';
    });

    await expectDamage(result, 'invalid field photoUri');
  });

  test.each(['', 'abc', 'ab*d', 'a=bc', 'a===', null])(
    'when a photo’s base64 is %j',
    async base64 => {
      const result = readChangedEntries(entries => {
        findPhoto(entries).base64 = base64;
      });

      await expectDamage(result, 'neither records nor a photo');
    },
  );

  test('when a photo has no snake', async () => {
    const result = readChangedEntries(entries => {
      findPhoto(entries).snakeId = 'absent';
    });

    await expectDamage(result, 'snakeId absent');
  });

  test('when a snake has two photos', async () => {
    const result = readChangedEntries(entries =>
      entries.splice(-1, 0, findPhoto(entries)),
    );

    await expectDamage(result, 'repeated snakeId');
  });
});
