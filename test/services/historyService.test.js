import {
  flattenHistories,
  groupRecordsBySnake,
} from '../../services/historyService';
import {
  buildHistory,
  buildSnapshot,
  buildWeight,
  getDateDaysAgo,
  SNAKE_ID,
} from '../builders';

const groupWeights = weights =>
  groupRecordsBySnake({ ...buildSnapshot([buildHistory()]).records, weights });

test('logs are sorted by date, then by createdAt, newest first', () => {
  const earlier = buildWeight();
  const later = buildWeight();
  const backdated = buildWeight({ date: getDateDaysAgo(1) });

  expect(groupWeights([earlier, backdated, later])[SNAKE_ID].weights).toEqual([
    later,
    earlier,
    backdated,
  ]);
});

test('logs with equal date and createdAt have one order', () => {
  const first = buildWeight();
  const second = buildWeight({ createdAt: first.createdAt });

  expect(groupWeights([first, second])[SNAKE_ID].weights).toEqual(
    groupWeights([second, first])[SNAKE_ID].weights,
  );
});

test('a log without its snake is omitted', () => {
  const histories = groupWeights([buildWeight({ snakeId: 'constructor' })]);

  expect(Object.values(histories)).toMatchObject([{ weights: [] }]);
});

test('grouping reverses flattening', () => {
  const histories = [
    buildHistory({ snake: { id: 'a' }, weights: [buildWeight()] }),
    buildHistory({ snake: { id: 'b' }, habitat: null }),
  ];

  expect(groupRecordsBySnake(flattenHistories(histories))).toEqual({
    a: histories[0],
    b: histories[1],
  });
});
