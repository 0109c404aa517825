import { findGuide } from '../../services/guideService';
import { generateSnapshot } from './generateSnapshot';
import { createSampler } from './sampler';

const MAX_HISTORY_DAYS = 3 * 365;
const SNAKES_PER_RACK = 15;

const BREEDING_LINES = [
  {
    speciesId: 'ball-python',
    prefix: 'BP',
    morphs: ['Pastel', 'Banana', 'Clown', 'Piebald', 'Mojave', 'Pastel Enchi'],
  },
  {
    speciesId: 'corn-snake',
    prefix: 'CS',
    morphs: ['Amel', 'Anery', 'Okeetee', 'Snow', 'Tessera'],
  },
  {
    speciesId: 'western-hognose',
    prefix: 'HG',
    morphs: ['Albino', 'Anaconda', 'Arctic', 'Axanthic'],
  },
  {
    speciesId: 'california-king-snake',
    prefix: 'KS',
    morphs: ['Banded', 'High white', 'Striped'],
  },
  {
    speciesId: 'carpet-python',
    prefix: 'CP',
    morphs: ['Coastal', 'Jungle', 'Zebra'],
  },
];

// Assigned in rotation, so collections of any size have the same proportions.
// The length is coprime with the number of breeding lines.
const CONDITIONS = [
  'due',
  'fed',
  'due',
  'overdue',
  'fed',
  'due',
  'cold',
  'due',
  'inShed',
  'fed',
  'due',
  'fed',
  'due',
];

function getConditionFields(condition, guide) {
  const { feedIntervalDays, warmMinC } = guide;
  return {
    fed: { daysSinceFeeding: 3 },
    due: { daysSinceFeeding: feedIntervalDays },
    overdue: { daysSinceFeeding: feedIntervalDays + 2 },
    cold: { latest: { readings: [{ warmC: warmMinC - 4 }] } },
    inShed: { daysSinceShedStart: 4 },
  }[condition];
}

function createPlan(sampler, index, recordCount) {
  const line = BREEDING_LINES[index % BREEDING_LINES.length];
  const guide = findGuide(line.speciesId);
  const historyDays = Math.min(recordCount, MAX_HISTORY_DAYS);
  const lastGrams = sampler.getInteger(
    guide.adultGramsMin,
    guide.adultGramsMax,
  );
  return {
    snake: {
      name: `${line.prefix}-${Math.floor(index / BREEDING_LINES.length) + 1}`,
      speciesId: line.speciesId,
      sex: sampler.pickItem(['male', 'female']),
      hatchDate: sampler.getDate(historyDays + sampler.getInteger(60, 400)),
      morph: sampler.pickItem(line.morphs),
      rack: `Rack ${Math.floor(index / SNAKES_PER_RACK) + 1}`,
    },
    recordCount,
    historyDays,
    firstGrams: lastGrams / 5,
    lastGrams,
    daysSinceReading: sampler.getInteger(0, 2),
    daysSinceWeight: sampler.getInteger(1, 30),
    daysSinceShedStart: sampler.getInteger(12, 45),
    healthNotes: [
      {
        daysAgo: sampler.getInteger(1, historyDays),
        kind: 'vetVisit',
        notes: 'Annual check. Good body condition, faecal test clear.',
      },
    ],
    ...getConditionFields(CONDITIONS[index % CONDITIONS.length], guide),
  };
}

/**
 * Generates a breeder's snapshot with exactly `recordCount` records of all
 * types. `recordCount` must be at least 50 × `snakeCount`.
 */
export function generateCollection({ snakeCount, recordCount, seed, now }) {
  const sampler = createSampler({ seed, now });
  const plans = Array.from({ length: snakeCount }, (_, index) =>
    createPlan(sampler, index, Math.floor((recordCount + index) / snakeCount)),
  );
  return generateSnapshot(sampler, plans);
}
