import { generateCollection } from '../../../dev/scenarios/generateCollection';
import { computeFeedingSchedule } from '../../../services/feedingScheduleService';
import { groupRecordsBySnake } from '../../../services/historyService';
import { LOG_TYPES } from '../../../services/recordTypes';
import { NOW, TODAY } from '../../builders';
import { listInvalidRecords } from './listInvalidRecords';

const generateSample = overrides =>
  generateCollection({
    snakeCount: 13,
    recordCount: 4000,
    seed: 1,
    now: NOW,
    ...overrides,
  });

const listAllRecords = ({ records }) => Object.values(records).flat();

test('generates exactly the requested numbers of snakes and records', () => {
  const snapshot = generateSample();

  expect(snapshot.records.snakes).toHaveLength(13);
  expect(listAllRecords(snapshot)).toHaveLength(4000);
});

test('the same seed gives the same snapshot', () => {
  expect(generateSample()).toEqual(generateSample());
});

test('another seed gives other records', () => {
  expect(generateSample({ seed: 2 })).not.toEqual(generateSample());
});

test('every record has its own id', () => {
  const ids = listAllRecords(generateSample()).map(record => record.id);

  expect(new Set(ids).size).toBe(4000);
});

test.each([
  ['just after midnight', new Date(2026, 5, 15, 0, 1)],
  ['at noon', NOW],
])('every record generated %s passes the shape and entry rules', (_, now) => {
  expect(listInvalidRecords(generateSample({ now }), now)).toEqual([]);
});

test('50 records a snake are enough for valid histories', () => {
  const snapshot = generateSample({ recordCount: 13 * 50 });

  expect(listAllRecords(snapshot)).toHaveLength(13 * 50);
  expect(listInvalidRecords(snapshot, NOW)).toEqual([]);
});

test.each(LOG_TYPES)('%s are in the order of their creation', type => {
  const instants = generateSample().records[type].map(log => log.createdAt);

  expect(instants).toEqual([...instants].sort());
});

test('more than half of the snakes are due today', () => {
  const histories = groupRecordsBySnake(generateSample().records);

  const dueHistories = Object.values(histories).filter(
    history => computeFeedingSchedule(history, TODAY).isDue,
  );

  expect(dueHistories).toHaveLength(7);
});
