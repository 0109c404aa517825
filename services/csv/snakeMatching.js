import { normalizeText } from '../../utils/text';
import { findGuide, getGuideHabitatFields } from '../guideService';
import { forEachInBatches } from './forEachInBatches';
import { buildSnakeFields } from './sheetRows';
import { foldCharacters } from './vocabulary';

// A file snake is one snake that the file refers to, with its entries. Its
// choice says what becomes of those entries, and is one of:
//   { action: 'match', snakeId }
//   { action: 'create', snakeFields, habitatFields }
//   { action: 'skip' }

const getNameKey = name =>
  normalizeText(foldCharacters(name)).replace(/\s+/g, ' ');

/** A row that was copied and given another name no longer means its snake id. */
function getRowSnake({ snake }, namesById) {
  const name = namesById.get(snake.id) ?? snake.name;
  const isRenamed =
    snake.name !== name &&
    ![getNameKey(name), ''].includes(getNameKey(snake.name));
  return isRenamed ? { ...snake, id: null } : snake;
}

function getSnakeKey(snake, { type, rowNumber }) {
  if (snake.id !== null) {
    return `id:${snake.id}`;
  }
  // In a list of snakes, two rows with one name are two snakes.
  return type === 'snakes'
    ? `row:${rowNumber}`
    : `name:${foldCharacters(snake.name).toLowerCase()}`;
}

function groupByName(items) {
  const groups = new Map();
  for (const item of items) {
    const nameKey = getNameKey(item.name);
    const group = groups.get(nameKey) ?? [];
    group.push(item);
    groups.set(nameKey, group);
  }
  return groups;
}

/** Gives rows added to an export with only a name to the snake of that name. */
function mergeNamedRows(groups) {
  const isNameOnly = group => group.key.startsWith('name:');
  const groupsByName = groupByName(groups.filter(group => !isNameOnly(group)));
  return groups.filter(group => {
    const namesakes = groupsByName.get(getNameKey(group.name));
    const isMerged = isNameOnly(group) && namesakes?.length === 1;
    if (isMerged) {
      namesakes[0].entries = namesakes[0].entries.concat(group.entries);
    }
    return !isMerged;
  });
}

async function groupEntries(entries) {
  const snakeRows = entries.filter(
    ({ type, snake }) => type === 'snakes' && snake.id,
  );
  // Reversed, so that the first row of a repeated id gives the name.
  const namesById = new Map(
    snakeRows.reverse().map(({ snake }) => [snake.id, snake.name]),
  );
  const groups = new Map();
  await forEachInBatches(entries, entry => {
    const snake = getRowSnake(entry, namesById);
    const key = getSnakeKey(snake, entry);
    if (!groups.has(key)) {
      groups.set(key, { key, ...snake, entries: [] });
    }
    const group = groups.get(key);
    group.entries.push(entry);
    group.speciesText ||= snake.speciesText;
  });
  return mergeNamedRows([...groups.values()]);
}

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

function suggestChoice(fileSnake, namesakes, claimedIds) {
  const { id, hasSnakeRow, snakeFields, habitatFields } = fileSnake;
  const creation = habitatFields && {
    action: 'create',
    snakeFields,
    habitatFields,
  };
  const sameSpecies = namesakes.filter(snake =>
    [null, snake.speciesId].includes(snakeFields.speciesId),
  );

  if (hasSnakeRow && id === null) {
    const unclaimed = snakes =>
      snakes.filter(snake => !claimedIds.has(snake.id));
    const [storedSnake] = unclaimed(sameSpecies);
    if (storedSnake) {
      claimedIds.add(storedSnake.id);
      return { choice: matchSnake(storedSnake), needsReview: false };
    }
    const needsReview = !creation || unclaimed(namesakes).length > 0;
    return { choice: creation, needsReview };
  }
  if (namesakes.length === 0) {
    return { choice: creation, needsReview: !creation || !hasSnakeRow };
  }
  // An exported snake with another id may be another keeper's namesake.
  return sameSpecies.length === 1
    ? { choice: matchSnake(sameSpecies[0]), needsReview: id !== null }
    : { choice: hasSnakeRow ? creation : null, needsReview: true };
}

/**
 * Groups `entries` by snake and suggests a `choice` for each file snake, or
 * null. `needsReview` marks those that the keeper must confirm or decide, and
 * `namesakes` are the stored snakes that have the same name.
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
    const namesakes = storedByName.get(getNameKey(fileSnake.name)) ?? [];
    const suggestion = storedIds.has(fileSnake.id)
      ? { choice: matchSnake(fileSnake), needsReview: false }
      : suggestChoice(fileSnake, namesakes, claimedIds);
    return { ...fileSnake, namesakes, ...suggestion };
  });
}
