import { generateSnapshot } from './generateSnapshot';
import { createSampler } from './sampler';

const NOTES = (
  'Left it overnight on a paper towel by the warm hide with the room dark. ' +
  'She came out twice to look at it, then went back under the cork bark. '
).repeat(6);

const listPlans = ({ getDate }) => [
  {
    snake: {
      name: 'Lady Wilhelmina Featherstone 3',
      speciesId: 'california-king-snake',
      sex: 'female',
      hatchDate: getDate(4500),
      morph: 'High white reverse stripe',
      rack: 'Spare room, upper shelves',
    },
    firstGrams: 700,
    lastGrams: 880,
    daysSinceFeeding: 4,
    daysSinceShedStart: 20,
    healthNotes: [{ daysAgo: 2, kind: 'medication', notes: NOTES.trim() }],
    latest: {
      readings: [{ warmC: 41.5, coolC: 27.5, humidity: 100 }],
      weights: [{ grams: 690 }],
      feedings: [
        { outcome: 'refused', preyCount: 3, notes: NOTES.trim() },
        { outcome: 'refused' },
      ],
      sheds: [{ quality: 'stuck', notes: NOTES.trim() }],
    },
  },
  {
    // The widest name that is allowed, with no space at which to wrap.
    snake: { name: 'W'.repeat(30), speciesId: 'boa-constrictor' },
    firstGrams: 11000,
    lastGrams: 14500,
    daysSinceFeeding: 21,
  },
];

/** Generates a snapshot that strains layouts: long text and much advice. */
export function generateLongText({ now }) {
  const sampler = createSampler({ seed: 1, now });
  return generateSnapshot(sampler, listPlans(sampler));
}
