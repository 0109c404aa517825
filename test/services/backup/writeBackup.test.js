import fc from 'fast-check';
import { MAX_BACKUP_BYTES } from '../../../services/backup/backupFormat';
import { filterRestorableRecords } from '../../../services/backup/writeBackup';
import {
  SNAKE_ID,
  buildFeeding,
  buildHealthNote,
  buildHistory,
  buildReading,
  buildShed,
  buildSnapshot,
  buildWeight,
} from '../../builders';
import {
  buildBackupText,
  encodeBase64,
  readBackupText,
} from '../../support/backupFiles';

const writeAndRead = async (snapshot, options) =>
  readBackupText(await buildBackupText(snapshot, options));

const buildSnapshotWithPhoto = () =>
  buildSnapshot([buildHistory({ snake: { photoUri: 'ember.jpg' } })]);

// Any UTF-16 code unit, lone surrogates included, mixed with the file's syntax.
const textUnit = fc.oneof(
  fc.nat({ max: 0xffff }).map(codeUnit => String.fromCharCode(codeUnit)),
  fc.constantFrom('\n', '\r', '"', '\\', '\u2028', '🐍', '{"kind":"end"}'),
);

describe('writing and then reading', () => {
  test('gives the same records for any text in names and notes', async () => {
    const anyName = fc.string({ unit: textUnit, minLength: 1 });
    const anyText = fc.string({ unit: textUnit, maxLength: 60 });

    await fc.assert(
      fc.asyncProperty(anyName, anyText, async (name, notes) => {
        const snapshot = buildSnapshot([
          buildHistory({
            snake: { name, speciesName: name, morph: name, rack: name },
            habitat: { enclosureNote: notes },
            feedings: [buildFeeding({ notes })],
            sheds: [buildShed({ notes })],
            healthNotes: [buildHealthNote({ notes })],
          }),
        ]);

        expect((await writeAndRead(snapshot)).records).toEqual(
          snapshot.records,
        );
      }),
      { seed: 20260615, numRuns: 200 },
    );
  });

  test('keeps the order of records that span several lines', async () => {
    const readings = Array.from({ length: 4001 }, () => buildReading());
    const snapshot = buildSnapshot([buildHistory({ readings })]);

    expect((await writeAndRead(snapshot)).records.readings).toEqual(readings);
  });

  test('keeps the temperature unit and the reminder time', async () => {
    const settings = { tempUnit: 'F', reminderTime: '18:30' };

    const backup = await writeAndRead(buildSnapshot([], settings));

    expect(backup.settings).toMatchObject(settings);
  });

  test('keeps a photo under its snake’s id', async () => {
    const base64 = encodeBase64('photo');

    const backup = await writeAndRead(buildSnapshotWithPhoto(), {
      photos: { 'ember.jpg': base64 },
    });

    expect(backup.photos).toEqual([{ snakeId: SNAKE_ID, base64 }]);
  });

  test.each([
    ['missing', {}],
    ['empty', { 'ember.jpg': '' }],
  ])('keeps a snake whose photo file is %s', async (description, photos) => {
    const backup = await writeAndRead(buildSnapshotWithPhoto(), { photos });

    expect(backup).toMatchObject({
      records: { snakes: [{ id: SNAKE_ID, photoUri: null }] },
      photos: [],
    });
  });

  test('keeps a snake that has no habitat', async () => {
    const snapshot = buildSnapshot([buildHistory({ habitat: null })]);

    expect((await writeAndRead(snapshot)).records).toEqual(snapshot.records);
  });
});

describe('writeBackup', () => {
  test('writes one byte for each character', async () => {
    const snake = { name: 'Zoë 🐍' };

    const text = await buildBackupText(
      buildSnapshot([buildHistory({ snake })]),
    );

    expect(Buffer.byteLength(text)).toBe(text.length);
  });

  test('refuses to pass the size limit', async () => {
    const photos = { 'ember.jpg': 'A'.repeat(MAX_BACKUP_BYTES) };

    await expect(
      buildBackupText(buildSnapshotWithPhoto(), { photos }),
    ).rejects.toMatchObject({ code: 'tooLarge' });
  });
});

describe('filterRestorableRecords', () => {
  const weight = buildWeight();

  test.each([
    ['an invalid field', buildWeight({ grams: NaN })],
    ['a duplicate id', buildWeight({ id: weight.id })],
    ['no snake', buildWeight({ snakeId: 'absent' })],
  ])('omits a record with %s', async (description, badWeight) => {
    const { records } = buildSnapshot([buildHistory({ weights: [weight] })]);

    const result = await filterRestorableRecords({
      ...records,
      weights: [weight, badWeight],
    });

    expect(result).toEqual({ records, omittedCount: 1 });
  });
});
