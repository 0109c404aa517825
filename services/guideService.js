import guides from '../assets/guides.json';

export const GUIDES = guides;

/** Returns the guide of `speciesId`, or null for a species without one. */
export function findGuide(speciesId) {
  return GUIDES.find(guide => guide.id === speciesId) ?? null;
}

export function formatEnclosureSize(guide) {
  return `${guide.enclosureDimensionsCm.join(' × ')} cm`;
}

export function getGuideHabitatFields(guide) {
  return {
    warmMinC: guide.warmMinC,
    warmMaxC: guide.warmMaxC,
    coolMinC: guide.coolMinC,
    coolMaxC: guide.coolMaxC,
    humidityMin: guide.humidityMin,
    humidityMax: guide.humidityMax,
    feedIntervalDays: guide.feedIntervalDays,
    enclosureNote: formatEnclosureSize(guide),
  };
}
