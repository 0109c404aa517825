import { compareNames, normalizeText } from '../utils/text';

/**
 * Returns a predicate that accepts a snake when each word of `query` occurs in
 * its name, species, morph or rack. A blank query accepts every snake.
 */
export function createSnakeMatcher(query, formatSpecies) {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return () => true;
  }
  return snake => {
    const text = normalizeText(
      [snake.name, formatSpecies(snake), snake.morph, snake.rack].join(' '),
    );
    return words.every(word => text.includes(word));
  };
}

/** Returns `{ name, snakeIds }` for each rack, in name order, ignoring case. */
export function groupSnakeIdsByRack(snakes) {
  const racks = new Map();
  for (const snake of snakes.filter(({ rack }) => rack !== '')) {
    const key = normalizeText(snake.rack);
    if (!racks.has(key)) {
      racks.set(key, { name: snake.rack, snakeIds: [] });
    }
    racks.get(key).snakeIds.push(snake.id);
  }
  return [...racks.values()].sort((a, b) => compareNames(a.name, b.name));
}

/** Returns the snake after `snakeId` in `histories`, or null after the last. */
export function findNextSnake(histories, snakeId) {
  const index = histories.findIndex(({ snake }) => snake.id === snakeId);
  return index === -1 ? null : histories[index + 1]?.snake ?? null;
}
