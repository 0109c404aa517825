import { generateSnapshot } from './generateSnapshot';
import { createSampler } from './sampler';

const listDemoPlans = ({ getDate }) => [
  {
    snake: {
      name: 'Ember',
      speciesId: 'corn-snake',
      sex: 'female',
      hatchDate: getDate(880),
      morph: 'Okeetee',
    },
    firstGrams: 204,
    lastGrams: 404,
    daysSinceWeight: 1,
    daysSinceFeeding: 10,
    latest: { weights: [{ grams: 404 }] },
    healthNotes: [
      {
        daysAgo: 74,
        kind: 'vetVisit',
        notes: 'Annual check. Good body condition, faecal test clear.',
      },
      { daysAgo: 260, kind: 'medication', notes: 'Second mite treatment.' },
      { daysAgo: 274, kind: 'other', notes: 'Mites in the water bowl.' },
    ],
  },
  {
    snake: {
      name: 'Monty',
      speciesId: 'ball-python',
      sex: 'male',
      hatchDate: getDate(1240),
      morph: 'Pastel',
    },
    firstGrams: 980,
    lastGrams: 1260,
    daysSinceReading: 0,
    daysSinceFeeding: 6,
    latest: { readings: [{ warmC: 26, coolC: 25, humidity: 58 }] },
  },
  {
    snake: {
      name: 'Waffles',
      speciesId: 'western-hognose',
      sex: 'male',
      hatchDate: getDate(520),
    },
    firstGrams: 16,
    lastGrams: 62,
    daysSinceReading: 3,
    daysSinceFeeding: 9,
  },
  {
    snake: {
      name: 'Domino',
      speciesId: 'california-king-snake',
      sex: 'female',
    },
    firstGrams: 430,
    lastGrams: 560,
    daysSinceReading: 2,
    daysSinceShedStart: 3,
  },
  {
    snake: {
      name: 'Pepper',
      speciesId: 'milk-snake',
      sex: 'female',
      hatchDate: getDate(610),
    },
    firstGrams: 38,
    lastGrams: 122,
    daysSinceFeeding: 10,
    daysSinceShedStart: 13,
    latest: {
      readings: [{ humidity: 34 }],
      sheds: [{ quality: 'incomplete', notes: 'Patches left on the neck' }],
    },
  },
  {
    snake: {
      name: 'Juniper',
      speciesId: 'childrens-python',
      hatchDate: getDate(1010),
    },
    firstGrams: 190,
    lastGrams: 310,
    daysSinceReading: 9,
    daysSinceFeeding: 5,
    latest: {
      feedings: [{ outcome: 'regurgitated', notes: 'Found the next morning' }],
    },
  },
  {
    snake: {
      name: 'Dusty',
      speciesId: 'rosy-boa',
      sex: 'male',
      hatchDate: getDate(2300),
      feedingPause: {
        reason: 'brumation',
        startDate: getDate(34),
        endDate: null,
      },
    },
    firstGrams: 330,
    lastGrams: 352,
    daysSinceReading: 4,
    daysSinceFeeding: 48,
    latest: { readings: [{ warmC: 14, coolC: 12.5 }] },
  },
  {
    snake: {
      name: 'Basil',
      speciesId: 'garter-snake',
      sex: 'male',
      archive: { reason: 'rehomed', date: getDate(90) },
    },
    firstGrams: 45,
    lastGrams: 80,
    daysSinceReading: 91,
    daysSinceWeight: 95,
    daysSinceFeeding: 93,
    daysSinceShedStart: 120,
  },
];

/** Generates a hobbyist's snapshot; `snakeCount` keeps only the first snakes. */
export function generateDemo({ now, snakeCount }) {
  const sampler = createSampler({ seed: 1, now });
  return generateSnapshot(sampler, listDemoPlans(sampler).slice(0, snakeCount));
}
