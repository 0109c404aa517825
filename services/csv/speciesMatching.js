import { GUIDES } from '../guideService';
import { splitWords } from './vocabulary';

// "King snake" and "boa" are absent: each also names species without a guide.
const TRADE_NAMES = {
  'ball-python': ['royal python', 'ball', 'royal', 'BP'],
  'boa-constrictor': ['common boa', 'red-tailed boa', 'red tail boa', 'BCI'],
  'california-king-snake': ['Cal king', 'Cali king', 'Californian king'],
  'western-hognose': ['hognose', 'plains hognose'],
};

/** Reduces "Corn Snakes", "cornsnake" and "corn-snake" to "corn". */
const normalizeSpecies = text =>
  splitWords(text)
    .join('')
    .replace(/(snake)?s?$/, '');

const GUIDES_BY_NAME = new Map(
  GUIDES.flatMap(guide =>
    [
      guide.commonName,
      ...guide.scientificName.split('/'),
      ...(TRADE_NAMES[guide.id] ?? []),
    ].map(name => [normalizeSpecies(name), guide]),
  ),
);

/** Returns a key that is equal for spellings of one species, or '' for none. */
export const getSpeciesKey = text =>
  findGuideByName(text)?.id ?? normalizeSpecies(text);

/** Returns the guide for a species as a keeper writes it, or null. */
export function findGuideByName(text) {
  return GUIDES_BY_NAME.get(normalizeSpecies(text)) ?? null;
}
