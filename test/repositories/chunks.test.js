import { createRepository } from '../../repositories/repository';
import { buildHealthNote, buildReading, buildSnapshot } from '../builders';
import { createFakeStorage } from '../fakeStorage';

const MAX_CHUNK_LENGTH = 256000;

const buildNote = length => buildHealthNote({ notes: 'x'.repeat(length) });

/** Stores four notes: two in `healthNotes` and two in `healthNotes:1`. */
async function createTwoChunks() {
  const storage = createFakeStorage();
  const repository = createRepository(storage);
  const notes = [100000, 100000, 100000, 10].map(buildNote);
  await repository.commit({ put: { healthNotes: notes } });
  jest.spyOn(storage, 'setMany');
  return { storage, repository, notes };
}

const listWrittenKeys = storage =>
  storage.setMany.mock.calls.map(([entries]) => Object.keys(entries));

const readChunk = (storage, key) => JSON.parse(storage.entries.get(key));

test('30,000 readings survive a restart on a storage limited to 1 MB', async () => {
  const storage = createFakeStorage();
  const readings = Array.from({ length: 30000 }, () => buildReading());

  await createRepository(storage).commit({ put: { readings } });

  expect(JSON.stringify(await createRepository(storage).list('readings'))).toBe(
    JSON.stringify(readings),
  );
});

test('chunks of 3-byte characters stay under 1 MB', async () => {
  const storage = createFakeStorage();
  const healthNotes = Array.from({ length: 400 }, () =>
    buildHealthNote({ notes: '蛇'.repeat(2000) }),
  );

  await createRepository(storage).commit({ put: { healthNotes } });

  expect(await createRepository(storage).list('healthNotes')).toHaveLength(400);
});

test.each([
  [MAX_CHUNK_LENGTH, false],
  [MAX_CHUNK_LENGTH + 1, true],
])('a document of %i characters is split: %s', async (length, isSplit) => {
  const storage = createFakeStorage();
  const repository = createRepository(storage);
  const [first, second] = [buildNote(1000), buildNote(0)];
  second.notes = 'x'.repeat(length - JSON.stringify([first, second]).length);

  await repository.put('healthNotes', first);
  await repository.put('healthNotes', second);

  expect(storage.entries.has('healthNotes:1')).toBe(isSplit);
});

test('adding a record rewrites only the last chunk', async () => {
  const { storage, repository } = await createTwoChunks();

  await repository.put('healthNotes', buildNote(10));

  expect(listWrittenKeys(storage)).toEqual([['healthNotes:1']]);
});

test('a record that does not fit writes only a new chunk', async () => {
  const { storage, repository } = await createTwoChunks();

  await repository.put('healthNotes', buildNote(200000));

  expect(listWrittenKeys(storage)).toEqual([['healthNotes:2']]);
});

test('an edit rewrites only the chunk that holds the record', async () => {
  const { storage, repository, notes } = await createTwoChunks();

  await repository.put('healthNotes', { ...notes[0], notes: 'Short' });

  expect(listWrittenKeys(storage)).toEqual([['healthNotes']]);
});

test('an edit past the limit moves the record to the last chunk in one write', async () => {
  const { storage, repository, notes } = await createTwoChunks();
  const edited = { ...notes[0], notes: 'x'.repeat(155800) };

  await repository.put('healthNotes', edited);

  expect(storage.setMany).toHaveBeenCalledTimes(1);
  expect(readChunk(storage, 'healthNotes')).toEqual([notes[1]]);
  expect(await createRepository(storage).list('healthNotes')).toEqual([
    ...notes.slice(1),
    edited,
  ]);
});

test('a moved record is found in its new chunk', async () => {
  const { storage, repository, notes } = await createTwoChunks();
  await repository.put('healthNotes', {
    ...notes[0],
    notes: 'x'.repeat(200000),
  });

  await repository.remove('healthNotes', notes[0].id);

  expect(await createRepository(storage).list('healthNotes')).toEqual(
    notes.slice(1),
  );
});

test('removeSnake changes several chunks in one write', async () => {
  const { storage, repository, notes } = await createTwoChunks();

  await repository.removeSnake(notes[0].snakeId);

  expect(listWrittenKeys(storage)).toEqual([['healthNotes', 'healthNotes:1']]);
});

test('replaceAll removes the chunks that it no longer needs', async () => {
  const { storage, repository } = await createTwoChunks();

  await repository.replaceAll(buildSnapshot());

  expect([...storage.entries.keys()]).toEqual(['settings']);
});

test('replaceAll is complete even when the removal of old chunks fails', async () => {
  const { storage, repository } = await createTwoChunks();
  storage.failRemoval();

  await repository.replaceAll(buildSnapshot());

  expect(await createRepository(storage).load()).toEqual({
    status: 'ready',
    ...buildSnapshot(),
  });
});

test('a write of several chunks lets a timer run before it finishes', async () => {
  const repository = createRepository(createFakeStorage());
  const healthNotes = [200000, 200000, 200000].map(buildNote);
  const timerCallback = jest.fn();
  setTimeout(timerCallback, 0);

  await repository.commit({ put: { healthNotes } });

  expect(timerCallback).toHaveBeenCalled();
});

test('the first write stores the schema version', async () => {
  const storage = createFakeStorage();

  await createRepository(storage).put('readings', buildReading());

  expect(readChunk(storage, 'settings').schemaVersion).toBe(1);
});
