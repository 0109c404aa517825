import { normalizeText } from '../../utils/text';
import { forEachInBatches } from './forEachInBatches';
import { memoize } from './memoize';
import { getSpeciesKey } from './speciesMatching';
import { foldCharacters } from './vocabulary';

export const getNameKey = name =>
  normalizeText(foldCharacters(name)).replace(/\s+/g, ' ');

/** A row that was copied and given another name no longer means its snake id. */
function getRowSnake({ snake }, namesById) {
  const name = namesById.get(snake.id) ?? snake.name;
  const isRenamed =
    snake.name !== name &&
    ![getNameKey(name), ''].includes(getNameKey(snake.name));
  return isRenamed ? { ...snake, id: null } : snake;
}

/**
 * In a list of snakes, two rows with one name are two snakes, unless they are
 * alike in everything but the date weighed.
 */
function getListedSnakeKey(entry, rowCounts) {
  const { rowNumber, record, firstWeight, assumptions } = entry;
  if (!firstWeight || assumptions.includes('weighedToday')) {
    return `row:${rowNumber}`;
  }
  const { name, speciesId, speciesName, sex, hatchDate, morph } = record;
  const key = JSON.stringify([
    getNameKey(name),
    speciesId,
    speciesName,
    sex,
    hatchDate,
    morph,
  ]);
  const datedKey = key + firstWeight.date;
  rowCounts.set(datedKey, (rowCounts.get(datedKey) ?? 0) + 1);
  return `listed:${key}${rowCounts.get(datedKey)}`;
}

function createKeyFinder() {
  const rowCounts = new Map();
  const findSpeciesKey = memoize(getSpeciesKey);
  return function getSnakeKey(snake, entry) {
    if (snake.id !== null) {
      return `id:${snake.id}`;
    }
    if (entry.type === 'snakes') {
      return getListedSnakeKey(entry, rowCounts);
    }
    const name = foldCharacters(snake.name).toLowerCase();
    const label =
      snake.animalId.toLowerCase() || findSpeciesKey(snake.speciesText);
    return label ? `label:${label}:${name}` : `name:${name}`;
  };
}

export function groupByName(items) {
  const groups = new Map();
  for (const item of items) {
    const nameKey = getNameKey(item.name);
    const group = groups.get(nameKey) ?? [];
    group.push(item);
    groups.set(nameKey, group);
  }
  return groups;
}

/** Gives rows with only a name to the file's one snake of that name. */
function mergeNamedRows(groups) {
  const isNameOnly = group => group.key.startsWith('name:');
  const groupsByName = groupByName(groups.filter(group => !isNameOnly(group)));
  return groups.filter(group => {
    const sameNameGroups = groupsByName.get(getNameKey(group.name));
    const isMerged = isNameOnly(group) && sameNameGroups?.length === 1;
    if (isMerged) {
      sameNameGroups[0].entries = sameNameGroups[0].entries.concat(
        group.entries,
      );
    }
    return !isMerged;
  });
}

/** Renames same-name snakes to "Pastel BP-01" and "Pastel BP-02". */
function appendAnimalIds(groups) {
  const groupsByName = groupByName(groups);
  return groups.map(group =>
    group.animalId && groupsByName.get(getNameKey(group.name)).length > 1
      ? { ...group, name: `${group.name} ${group.animalId}` }
      : group,
  );
}

/** Resolves to `{ key, id, name, speciesText, entries }` for each snake. */
export async function groupEntries(entries) {
  const snakeRows = entries.filter(
    ({ type, snake }) => type === 'snakes' && snake.id,
  );
  // Reversed, so that the first row of a repeated id gives the name.
  const namesById = new Map(
    snakeRows.reverse().map(({ snake }) => [snake.id, snake.name]),
  );
  const getSnakeKey = createKeyFinder();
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
  return appendAnimalIds(mergeNamedRows([...groups.values()]));
}
