import { isFeedingPaused, listPauseReasons } from './feedingScheduleService';
import {
  findGuide,
  formatEnclosureSize,
  getGuideHabitatFields,
  GUIDES,
} from './guideService';

/** Whether the habitat still has exactly the values of the snake's guide. */
export function isGuideHabitat({ snake, habitat }) {
  const guide = findGuide(snake.speciesId);
  return (
    guide !== null &&
    habitat !== null &&
    Object.entries(getGuideHabitatFields(guide)).every(
      ([field, value]) => habitat[field] === value,
    )
  );
}

/** Returns the fields of `guide`, with the keeper's own enclosure note kept. */
export function applyGuideToHabitat(guide, enclosureNote) {
  const guideFields = getGuideHabitatFields(guide);
  const isOwnNote =
    enclosureNote !== '' &&
    !GUIDES.map(formatEnclosureSize).includes(enclosureNote);
  return isOwnNote ? { ...guideFields, enclosureNote } : guideFields;
}

/**
 * Returns the feeding pause of `snake` once it is of `speciesId`. Brumation
 * silences cold warnings, so it ends for a species that must stay warm.
 */
export function getPauseForSpecies(snake, speciesId, today) {
  const { feedingPause } = snake;
  const mustEnd =
    isFeedingPaused(snake) &&
    !listPauseReasons({ speciesId }).includes(feedingPause.reason);
  return mustEnd ? { ...feedingPause, endDate: today } : feedingPause;
}
