import { StorageError } from '../../repositories/errors';
import { createRepository } from '../../repositories/repository';
import { DEFAULT_SETTINGS } from '../../services/recordTypes';
import {
  buildFeeding,
  buildHealthNote,
  buildHistory,
  buildShed,
  buildSnake,
  buildSnapshot,
  buildWeight,
} from '../builders';
import { createFakeRepository } from '../fakeRepository';
import { createFakeStorage } from '../fakeStorage';

// `reopen` returns the repository as the next launch sees it.
const IMPLEMENTATIONS = {
  real() {
    const storage = createFakeStorage();
    return {
      repository: createRepository(storage),
      failNextWrite: storage.failNextWrite,
      reopen: () => createRepository(storage),
    };
  },
  fake() {
    const repository = createFakeRepository();
    return {
      repository,
      failNextWrite: repository.failNextWrite,
      reopen: () => repository,
    };
  },
};

const buildFullHistory = id =>
  buildHistory({
    snake: { id },
    weights: [buildWeight()],
    feedings: [buildFeeding()],
    sheds: [buildShed()],
    healthNotes: [buildHealthNote()],
  });

describe.each(Object.keys(IMPLEMENTATIONS))('%s repository', name => {
  let repository;
  let failNextWrite;
  let reopen;

  beforeEach(() => {
    ({ repository, failNextWrite, reopen } = IMPLEMENTATIONS[name]());
  });

  async function expectContents(snapshot) {
    for (const type of Object.keys(snapshot.records)) {
      expect(await repository.list(type)).toEqual(snapshot.records[type]);
    }
    expect(await reopen().load()).toEqual({ status: 'ready', ...snapshot });
  }

  test('a fresh install has no records and the default settings', async () => {
    await expectContents(buildSnapshot());
  });

  test('put adds a record that the next launch reads', async () => {
    const weight = buildWeight();

    await repository.put('weights', weight);

    expect(await reopen().list('weights')).toEqual([weight]);
  });

  test('put replaces the record with the same id', async () => {
    const weight = buildWeight({ grams: 200 });
    await repository.put('weights', weight);

    await repository.put('weights', { ...weight, grams: 210 });

    expect(await reopen().list('weights')).toEqual([{ ...weight, grams: 210 }]);
  });

  test.each(['snakes', 'weights'])('list filters %s by snake', async type => {
    const [first, second] = ['a', 'b'].map(buildFullHistory);
    await repository.replaceAll(buildSnapshot([first, second]));

    expect(await repository.list(type, 'b')).toEqual(
      buildSnapshot([second]).records[type],
    );
  });

  test('remove deletes only the record with that id', async () => {
    const weights = [buildWeight(), buildWeight()];
    await repository.commit({ put: { weights } });

    await repository.remove('weights', weights[0].id);

    expect(await reopen().list('weights')).toEqual([weights[1]]);
  });

  test('remove ignores an unknown id', async () => {
    await repository.remove('weights', 'unknown');

    await expectContents(buildSnapshot());
  });

  test('removeSnake deletes every record of that snake only', async () => {
    const [first, second] = ['a', 'b'].map(buildFullHistory);
    await repository.replaceAll(buildSnapshot([first, second]));

    await repository.removeSnake('a');

    await expectContents(buildSnapshot([second]));
  });

  test('commit stores the settings', async () => {
    await repository.commit({
      settings: { ...DEFAULT_SETTINGS, tempUnit: 'F' },
    });

    await expectContents(buildSnapshot([], { tempUnit: 'F' }));
  });

  test('replaceAll replaces every record and the settings', async () => {
    await repository.replaceAll(buildSnapshot([buildFullHistory('a')]));
    const snapshot = buildSnapshot([buildHistory()], { tempUnit: 'F' });

    await repository.replaceAll(snapshot);

    await expectContents(snapshot);
  });

  test('concurrent writes are all stored, in call order', async () => {
    const weights = [buildWeight(), buildWeight(), buildWeight()];

    await Promise.all(weights.map(log => repository.put('weights', log)));

    expect(await reopen().list('weights')).toEqual(weights);
  });

  test.each([
    ['put', () => repository.put('weights', buildWeight())],
    ['remove', () => repository.remove('snakes', 'a')],
    ['removeSnake', () => repository.removeSnake('a')],
    ['replaceAll', () => repository.replaceAll(buildSnapshot())],
  ])(
    'a failed %s throws StorageError and changes nothing',
    async (_, write) => {
      const snapshot = buildSnapshot([buildFullHistory('a')]);
      await repository.replaceAll(snapshot);
      failNextWrite();

      await expect(write()).rejects.toThrow(StorageError);

      await expectContents(snapshot);
    },
  );

  test('a failed write does not block the write queued after it', async () => {
    const weights = [buildWeight(), buildWeight()];
    failNextWrite();

    await Promise.allSettled(
      weights.map(log => repository.put('weights', log)),
    );

    expect(await reopen().list('weights')).toEqual([weights[1]]);
  });

  test.each([
    ['a malformed record', { weights: [buildWeight({ grams: NaN })] }],
    ['a null record', { weights: [null] }],
    ['a repeated id', { weights: Array(2).fill(buildWeight()) }],
    [
      'a record larger than a chunk',
      { healthNotes: [buildHealthNote({ notes: 'x'.repeat(256000) })] },
    ],
  ])('a commit with %s stores none of its records', async (_, records) => {
    await expect(
      repository.commit({ put: { snakes: [buildSnake()], ...records } }),
    ).rejects.toMatchObject({ code: 'INVALID_RECORD' });

    await expectContents(buildSnapshot());
  });

  test('a malformed edit is refused', async () => {
    const weight = buildWeight();
    await repository.put('weights', weight);

    await expect(
      repository.put('weights', { ...weight, date: 'yesterday' }),
    ).rejects.toMatchObject({ code: 'INVALID_RECORD' });
  });

  test('malformed settings are refused', async () => {
    await expect(
      repository.commit({ settings: { ...DEFAULT_SETTINGS, tempUnit: 'K' } }),
    ).rejects.toMatchObject({ code: 'INVALID_RECORD' });
  });
});
