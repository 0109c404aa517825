import { findGuide, getGuideHabitatFields } from '../../services/guideService';
import { DEFAULT_SETTINGS, LOG_TYPES } from '../../services/recordTypes';
import {
  generateFeedings,
  generateHealthNotes,
  generateReadings,
  generateSheds,
  generateWeights,
} from './generateLogs';

/**
 * A plan describes one snake. It also needs `snake` (name and speciesId at
 * least), `firstGrams` and `lastGrams`. With these defaults it gets no advice.
 */
const DEFAULT_PLAN = {
  historyDays: 364,
  // Records of this snake in total; readings fill what the other types leave.
  recordCount: 180,
  daysSinceReading: 1,
  daysSinceWeight: 12,
  daysSinceFeeding: 3,
  // The latest shed is open when it started fewer than 7 days ago.
  daysSinceShedStart: 30,
  healthNotes: [],
  // By log type, the fields that replace those of the newest entries.
  latest: {},
};

const DEFAULT_SNAKE_FIELDS = {
  speciesName: '',
  sex: 'unknown',
  hatchDate: null,
  photoUri: null,
  morph: '',
  rack: '',
  feedingPause: null,
  archive: null,
};

function generateRecords(sampler, plan) {
  const snakeId = sampler.createId();
  const createdAt = sampler.getInstant(plan.historyDays + 1);
  const habitat = {
    id: sampler.createId(),
    snakeId,
    ...getGuideHabitatFields(findGuide(plan.snake.speciesId)),
  };
  const logs = {
    weights: generateWeights(sampler, plan),
    feedings: generateFeedings(sampler, plan, habitat),
    sheds: generateSheds(sampler, plan),
    healthNotes: generateHealthNotes(sampler, plan),
  };
  // The snake and its habitat are two of the records.
  const readingCount = plan.recordCount - 2 - Object.values(logs).flat().length;
  logs.readings = generateReadings(sampler, plan, habitat, readingCount);

  const records = {
    snakes: [
      {
        id: snakeId,
        ...DEFAULT_SNAKE_FIELDS,
        ...plan.snake,
        createdAt,
        updatedAt: createdAt,
      },
    ],
    habitats: [habitat],
  };
  for (const type of LOG_TYPES) {
    records[type] = logs[type].map(({ daysAgo, ...fields }, index) => ({
      id: sampler.createId(),
      snakeId,
      createdAt: fields.takenAt ?? sampler.getInstant(daysAgo),
      ...fields,
      ...plan.latest[type]?.[index],
    }));
  }
  return records;
}

function compareCreationTimes(left, right) {
  if (left.createdAt === right.createdAt) {
    return 0;
  }
  return left.createdAt < right.createdAt ? -1 : 1;
}

/** Generates a snake for each of `plans`, with logs in the order of their entry. */
export function generateSnapshot(sampler, plans) {
  const recordsBySnake = plans.map(plan =>
    generateRecords(sampler, { ...DEFAULT_PLAN, ...plan }),
  );
  const mergeRecords = type => recordsBySnake.flatMap(records => records[type]);
  const records = {
    snakes: mergeRecords('snakes'),
    habitats: mergeRecords('habitats'),
  };
  for (const type of LOG_TYPES) {
    records[type] = mergeRecords(type).sort(compareCreationTimes);
  }
  return { records, settings: { ...DEFAULT_SETTINGS } };
}
