// Each generator returns `{ daysAgo, ...fields }` entries, newest first.

const WEIGHT_INTERVAL_DAYS = 45;
const SHED_INTERVAL_DAYS = 52;

const MEALS = [
  { maxGrams: 8, preyType: 'mouse', preyStage: 'pinky' },
  { maxGrams: 15, preyType: 'mouse', preyStage: 'fuzzy' },
  { maxGrams: 25, preyType: 'mouse', preyStage: 'hopper' },
  { maxGrams: 60, preyType: 'mouse', preyStage: 'adult' },
  { maxGrams: Infinity, preyType: 'rat', preyStage: 'adult' },
];
const MAX_PREY_GRAMS = 300;
const REFUSAL_NOTES = [
  '',
  'In blue',
  'Struck but let go',
  'Stayed in the hide',
];

function listDaysAgo(latestDaysAgo, intervalDays, { historyDays }) {
  const count = Math.floor((historyDays - latestDaysAgo) / intervalDays) + 1;
  return Array.from(
    { length: count },
    (_, index) => latestDaysAgo + index * intervalDays,
  );
}

function getBodyGrams({ firstGrams, lastGrams, historyDays }, daysAgo) {
  return lastGrams - ((lastGrams - firstGrams) * daysAgo) / historyDays;
}

export function generateReadings(sampler, plan, habitat, readingCount) {
  const getTemperature = (min, max) => sampler.getInteger(min * 2, max * 2) / 2;
  const spanDays = plan.historyDays - plan.daysSinceReading;
  return Array.from({ length: readingCount }, (_, index) => {
    // Only the latest reading is on its day, so no other can be later.
    const daysAgo =
      plan.daysSinceReading + Math.ceil((index * spanDays) / readingCount);
    return {
      daysAgo,
      takenAt: sampler.getInstant(daysAgo),
      warmC: getTemperature(habitat.warmMinC, habitat.warmMaxC),
      coolC: getTemperature(habitat.coolMinC, habitat.coolMaxC),
      humidity: sampler.getInteger(habitat.humidityMin, habitat.humidityMax),
    };
  });
}

export function generateWeights(sampler, plan) {
  return listDaysAgo(plan.daysSinceWeight, WEIGHT_INTERVAL_DAYS, plan).map(
    daysAgo => ({
      daysAgo,
      date: sampler.getDate(daysAgo),
      grams: Math.round(
        (getBodyGrams(plan, daysAgo) * sampler.getInteger(98, 102)) / 100,
      ),
    }),
  );
}

export function generateFeedings(sampler, plan, habitat) {
  return listDaysAgo(plan.daysSinceFeeding, habitat.feedIntervalDays, plan).map(
    (daysAgo, index) => {
      const preyGrams = Math.min(
        Math.ceil(getBodyGrams(plan, daysAgo) / 10),
        MAX_PREY_GRAMS,
      );
      const meal = MEALS.find(({ maxGrams }) => preyGrams <= maxGrams);
      const isRefused = index % 9 === 2;
      return {
        daysAgo,
        date: sampler.getDate(daysAgo),
        preyType: meal.preyType,
        preyStage: meal.preyStage,
        preyGrams,
        preyCount: 1,
        outcome: isRefused ? 'refused' : 'accepted',
        notes: isRefused ? sampler.pickItem(REFUSAL_NOTES) : '',
      };
    },
  );
}

export function generateSheds(sampler, plan) {
  return listDaysAgo(plan.daysSinceShedStart, SHED_INTERVAL_DAYS, plan).map(
    (daysAgo, index) => {
      const endDaysAgo = daysAgo - sampler.getInteger(7, 10);
      const isOpen = endDaysAgo < 0;
      const isStuck = index % 7 === 2;
      const quality = isStuck ? 'stuck' : 'complete';
      return {
        daysAgo,
        startDate: sampler.getDate(daysAgo),
        endDate: isOpen ? null : sampler.getDate(endDaysAgo),
        quality: isOpen ? null : quality,
        resolvedDate: null,
        notes: isStuck ? 'Tail tip' : '',
      };
    },
  );
}

export function generateHealthNotes(sampler, plan) {
  return plan.healthNotes.map(note => ({
    ...note,
    date: sampler.getDate(note.daysAgo),
  }));
}
