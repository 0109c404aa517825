import { createRepository } from '../../repositories/repository';
import { DEFAULT_SETTINGS } from '../../services/recordTypes';
import { buildHistory, buildSnapshot, buildWeight } from '../builders';
import { createFakeStorage } from '../fakeStorage';

const [first, second, third] = [buildWeight(), buildWeight(), buildWeight()];

/** Opens three chunks of one weight each, after `damage(storage)`. */
async function openStorage(damage) {
  const storage = createFakeStorage({
    settings: JSON.stringify(DEFAULT_SETTINGS),
    weights: JSON.stringify([first]),
    'weights:1': JSON.stringify([second]),
    'weights:2': JSON.stringify([third]),
  });
  damage(storage);
  const repository = createRepository(storage);
  const result = await repository.load();
  return { storage, repository, result, entries: new Map(storage.entries) };
}

const setEntry = (key, text) => storage => storage.entries.set(key, text);
const deleteEntry = key => storage => storage.entries.delete(key);
const withMalformedRecord = JSON.stringify([second, { id: 'no-fields' }]);

describe.each([
  ['truncated JSON', setEntry('weights:1', '[{"id":'), [first, third]],
  ['an empty string', setEntry('weights:1', ''), [first, third]],
  ['a value that is no array', setEntry('weights:1', '{}'), [first, third]],
  ['a null record', setEntry('weights:1', '[null]'), [first, third]],
  [
    'a malformed record',
    setEntry('weights:1', withMalformedRecord),
    [first, second, third],
  ],
  ['a gap in the chunk numbers', deleteEntry('weights:1'), [first, third]],
  ['a missing first chunk', deleteEntry('weights'), [second, third]],
  ['corrupt settings', setEntry('settings', '{'), [first, second, third]],
  ['malformed settings', setEntry('settings', '{}'), [first, second, third]],
])('with %s', (_, damage, readableWeights) => {
  test('load reports damage and returns what is readable', async () => {
    const { result } = await openStorage(damage);

    expect(result).toMatchObject({
      status: 'damaged',
      records: { weights: readableWeights },
      settings: DEFAULT_SETTINGS,
    });
  });

  test('an ordinary write is refused and overwrites nothing', async () => {
    const { storage, repository, entries } = await openStorage(damage);

    await expect(
      repository.put('weights', buildWeight()),
    ).rejects.toMatchObject({ code: 'UNREADABLE_DATA' });

    expect(storage.entries).toEqual(entries);
  });

  test('discardUnreadable keeps the readable records', async () => {
    const { storage, repository } = await openStorage(damage);

    await repository.discardUnreadable();

    expect(await createRepository(storage).load()).toMatchObject({
      status: 'ready',
      records: { weights: readableWeights },
    });
  });

  test('replaceAll leaves no damage, even if no key can be removed', async () => {
    const { storage, repository } = await openStorage(damage);
    const snapshot = buildSnapshot([buildHistory()]);
    storage.failRemoval();

    await repository.replaceAll(snapshot);

    expect(await createRepository(storage).load()).toEqual({
      status: 'ready',
      ...snapshot,
    });
  });
});

describe.each([
  ['reading a chunk', storage => storage.failRead('weights:1')],
  ['reading the settings', storage => storage.failRead('settings')],
  ['listing the keys', storage => storage.failListing()],
])('when %s fails', (_, injectFault) => {
  test('load reports damage', async () => {
    const { result } = await openStorage(injectFault);

    expect(result.status).toBe('damaged');
  });

  test.each(['load', 'discardUnreadable'])(
    '%s returns every record once the fault is gone',
    async method => {
      const { storage, repository } = await openStorage(injectFault);
      storage.clearFaults();

      expect(await repository[method]()).toMatchObject({
        status: 'ready',
        records: { weights: [first, second, third] },
      });
    },
  );
});

test.each([
  ['another chunk', 'weights:2'],
  ['the readable part of the damaged chunk', 'weights:1'],
])('discardUnreadable writes nothing if %s fails to read', async (_, key) => {
  const { storage, repository, entries } = await openStorage(
    setEntry('weights:1', withMalformedRecord),
  );
  storage.failRead(key);

  expect((await repository.discardUnreadable()).status).toBe('damaged');

  expect(storage.entries).toEqual(entries);
});

test('a failed discardUnreadable still refuses writes', async () => {
  const { storage, repository } = await openStorage(deleteEntry('weights'));
  storage.failNextWrite();
  await repository.discardUnreadable().catch(() => {});

  await expect(repository.put('weights', buildWeight())).rejects.toMatchObject({
    code: 'UNREADABLE_DATA',
  });
});

test('replaceAll fails while the keys cannot be listed', async () => {
  const { repository } = await openStorage(storage => storage.failListing());

  await expect(repository.replaceAll(buildSnapshot())).rejects.toMatchObject({
    code: 'WRITE_FAILED',
  });
});

describe('with a newer schemaVersion', () => {
  const setNewerVersion = setEntry('settings', '{"schemaVersion":2}');

  test('load returns no records', async () => {
    const { result } = await openStorage(setNewerVersion);

    expect(result).toEqual({ status: 'newerVersion', ...buildSnapshot() });
  });

  test.each([
    ['put', repository => repository.put('weights', buildWeight())],
    ['replaceAll', repository => repository.replaceAll(buildSnapshot())],
  ])('%s is refused and overwrites nothing', async (_, write) => {
    const { storage, repository, entries } = await openStorage(setNewerVersion);

    await expect(write(repository)).rejects.toMatchObject({
      code: 'NEWER_VERSION',
    });

    expect(storage.entries).toEqual(entries);
  });

  test('replaceAll is refused even if the load missed the version', async () => {
    const { storage, repository } = await openStorage(newerStorage => {
      setNewerVersion(newerStorage);
      newerStorage.failRead('settings');
    });
    storage.clearFaults();

    await expect(repository.replaceAll(buildSnapshot())).rejects.toMatchObject({
      code: 'NEWER_VERSION',
    });
  });
});
