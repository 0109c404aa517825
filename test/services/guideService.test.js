import { checkEntryRules } from '../../services/entryRules';
import {
  findGuide,
  getGuideHabitatFields,
  GUIDES,
} from '../../services/guideService';
import { NOW } from '../builders';

test('the ten species have a guide', () => {
  expect(GUIDES.map(guide => guide.commonName)).toEqual([
    'Corn snake',
    'Ball python',
    'California king snake',
    'Boa constrictor',
    'Milk snake',
    'Western hognose',
    'Children’s python',
    'Carpet python',
    'Rosy boa',
    'Garter snake',
  ]);
});

test.each([null, 'anaconda'])('speciesId %s has no guide', speciesId => {
  expect(findGuide(speciesId)).toBeNull();
});

test('a guide fills in every habitat field', () => {
  expect(getGuideHabitatFields(findGuide('corn-snake'))).toEqual({
    warmMinC: 28,
    warmMaxC: 31,
    coolMinC: 21,
    coolMaxC: 25,
    humidityMin: 40,
    humidityMax: 60,
    feedIntervalDays: 10,
    enclosureNote: '150 × 50 × 50 cm',
  });
});

describe.each(GUIDES)('$commonName', guide => {
  test('its habitat passes the entry rules', () => {
    const fields = getGuideHabitatFields(guide);

    expect(
      checkEntryRules('habitats', fields, { now: NOW, tempUnit: 'C' }),
    ).toEqual({});
  });

  test('its notes name no temperature, which could be in the wrong unit', () => {
    expect(guide.notes).not.toContain('°');
  });
});
