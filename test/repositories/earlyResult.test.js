import { createRepository } from '../../repositories/repository';
import { selectLoadStatus } from '../../store/selectors';
import { buildSnake, buildWeight } from '../builders';
import { createFakeStorage } from '../fakeStorage';
import { launchStoreOn } from '../store/launchStore';

const [older, newer] = [buildWeight(), buildWeight()];
const malformed = buildWeight({ date: 'yesterday' });

const createRepositoryWith = (firstChunk, lastChunk) =>
  createRepository(
    createFakeStorage({
      snakes: JSON.stringify([buildSnake()]),
      weights: JSON.stringify(firstChunk),
      'weights:1': JSON.stringify(lastChunk),
    }),
  );

test('the early result of intact data equals the final one', async () => {
  const onEarlyResult = jest.fn();

  const result = await createRepositoryWith([older], [newer]).load(
    onEarlyResult,
  );

  expect(onEarlyResult).toHaveBeenCalledWith(result);
});

test.each([
  ['a malformed record in the last chunk', [older], [malformed]],
  ['a null record in an older chunk', [null], [newer]],
  ['an older chunk that is no array', 7, [newer]],
])('%s gives no early result', async (_, firstChunk, lastChunk) => {
  const onEarlyResult = jest.fn();

  await createRepositoryWith(firstChunk, lastChunk).load(onEarlyResult);

  expect(onEarlyResult).not.toHaveBeenCalled();
});

test('a write made on the early result waits for the check of older chunks', async () => {
  const repository = createRepositoryWith([malformed], [newer]);
  let write;

  await repository.load(() => {
    write = repository.put('weights', buildWeight());
  });

  await expect(write).rejects.toMatchObject({ code: 'UNREADABLE_DATA' });
});

test('a malformed record in an older chunk ends the launch as damaged', async () => {
  const app = await launchStoreOn(createRepositoryWith([malformed], [newer]));

  expect(app.select(selectLoadStatus)).toBe('damaged');
});
