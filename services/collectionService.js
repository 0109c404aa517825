import { compareNames, normalizeText } from '../utils/text';

/**
 * Returns the `items` whose snake has `query` in its name, species, morph or
 * rack. The words are matched one by one only when no snake has them as a
 * phrase, so that "rack 1" does not find BP-1 on rack 4.
 */
export function searchSnakes(
  items,
  query,
  { formatSpecies, getSnake = item => item },
) {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return items;
  }
  const texts = items
    .map(getSnake)
    .map(snake =>
      normalizeText(
        [snake.name, formatSpecies(snake), snake.morph, snake.rack].join(' '),
      ),
    );
  const filterByTerms = terms =>
    items.filter((_, index) =>
      terms.every(term => texts[index].includes(term)),
    );

  const phraseMatches = filterByTerms([words.join(' ')]);
  return phraseMatches.length > 0 ? phraseMatches : filterByTerms(words);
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
