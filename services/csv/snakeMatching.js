import { findGuide, getGuideHabitatFields } from '../guideService';
import { buildSnakeFields } from './sheetRows';
import { getNameKey, groupByName, groupEntries } from './snakeGroups';
import { getSpeciesKey } from './speciesMatching';

// A file snake is one snake that the file refers to, with its entries. Its
// choice says what becomes of those entries, and is one of:
//   { action: 'match', snakeId }
//   { action: 'create', snakeFields, habitatFields }
//   { action: 'skip' }

/** Adds the snake and habitat that would be created from the file alone. */
function describeSnake(group) {
  const findRecord = type =>
    group.entries.find(entry => entry.type === type)?.record ?? null;
  const snakeRecord = findRecord('snakes');
  const snakeFields =
    snakeRecord ?? buildSnakeFields(group.name, group.speciesText);
  const guide = findGuide(snakeFields.speciesId);
  return {
    ...group,
    hasSnakeRow: snakeRecord !== null,
    snakeFields,
    habitatFields:
      findRecord('habitats') ?? (guide && getGuideHabitatFields(guide)),
  };
}

const matchSnake = snake => ({ action: 'match', snakeId: snake.id });

const getSpecies = snake => snake.speciesId ?? getSpeciesKey(snake.speciesName);
const getSex = snake => (snake.sex === 'unknown' ? '' : snake.sex);
// A hatch year or month is stored as its first day.
const getHatchPeriod = snake => snake.hatchDate?.replace(/(-01)+$/, '') ?? '';

/** Tells whether nothing that is known of both snakes differs. */
function canBeSameSnake(first, second) {
  const haveSameValue = getValue =>
    !getValue(first) ||
    !getValue(second) ||
    getValue(first) === getValue(second);
  const periods = [first, second].map(getHatchPeriod);
  return (
    haveSameValue(getSpecies) &&
    haveSameValue(getSex) &&
    (periods[0].startsWith(periods[1]) || periods[1].startsWith(periods[0]))
  );
}

function suggestChoice(fileSnake, sameNameSnakes, claimedIds) {
  const { id, hasSnakeRow, snakeFields, habitatFields } = fileSnake;
  const creation = habitatFields && {
    action: 'create',
    snakeFields,
    habitatFields,
  };
  const isListed = hasSnakeRow && id === null;
  const unclaimed = sameNameSnakes.filter(snake => !claimedIds.has(snake.id));
  if ((isListed ? unclaimed : sameNameSnakes).length === 0) {
    return { choice: creation, needsReview: !creation || !hasSnakeRow };
  }

  const candidates = unclaimed.filter(snake =>
    canBeSameSnake(snake, snakeFields),
  );
  const activeCandidates = candidates.filter(snake => !snake.archive);
  // The rows of a list take identical stored snakes one each.
  if (
    activeCandidates.length === 1 ||
    (isListed && activeCandidates.length > 1)
  ) {
    claimedIds.add(activeCandidates[0].id);
    // An exported snake with another id may be a different one of the same name.
    return {
      choice: matchSnake(activeCandidates[0]),
      needsReview: id !== null,
    };
  }
  const isOtherSnake = hasSnakeRow && candidates.length === 0;
  return { choice: isOtherSnake ? creation : null, needsReview: true };
}

/**
 * Groups `entries` by snake and suggests a `choice` for each file snake, or
 * null. `needsReview` marks those that the keeper must confirm or decide, and
 * `sameNameSnakes` are stored snakes.
 */
export async function matchSnakes(entries, storedSnakes) {
  const fileSnakes = (await groupEntries(entries)).map(describeSnake);
  const fileIds = new Set(fileSnakes.map(fileSnake => fileSnake.id));
  const storedIds = new Set(storedSnakes.map(snake => snake.id));
  const storedByName = groupByName(
    storedSnakes.filter(snake => !fileIds.has(snake.id)),
  );
  const claimedIds = new Set();

  return fileSnakes.map(fileSnake => {
    const sameNameSnakes = storedByName.get(getNameKey(fileSnake.name)) ?? [];
    const suggestion = storedIds.has(fileSnake.id)
      ? { choice: matchSnake(fileSnake), needsReview: false }
      : suggestChoice(fileSnake, sameNameSnakes, claimedIds);
    return { ...fileSnake, sameNameSnakes, ...suggestion };
  });
}
