import { generateDemo } from '../../../dev/scenarios/generateDemo';
import { groupRecordsBySnake } from '../../../services/historyService';
import { computeRecommendations } from '../../../services/recommendationService';
import { listInvalidRecords } from './listInvalidRecords';

const INSTANTS = [
  ['just after midnight on 1 January', new Date(2027, 0, 1, 0, 1)],
  ['late on the day that clocks go forward', new Date(2026, 2, 8, 23, 59)],
];

function listAdviceByName(now) {
  const histories = groupRecordsBySnake(generateDemo({ now }).records);
  return Object.fromEntries(
    Object.values(histories)
      .filter(history => !history.snake.archive)
      .map(history => [
        history.snake.name,
        computeRecommendations(history, now).map(
          ({ code, severity }) => `${severity} ${code}`,
        ),
      ]),
  );
}

test.each(INSTANTS)('each snake has its intended advice %s', (_, now) => {
  expect(listAdviceByName(now)).toEqual({
    Ember: [],
    Monty: ['critical warmLow'],
    Waffles: ['warn feedingOverdue'],
    Domino: ['info shedInProgress'],
    Pepper: ['warn humidityLow', 'warn problemShed'],
    Juniper: ['warn regurgitation', 'info staleReadings'],
    Dusty: ['info feedingPaused'],
  });
});

test.each(INSTANTS)('every record is valid %s', (_, now) => {
  expect(listInvalidRecords(generateDemo({ now }), now)).toEqual([]);
});
