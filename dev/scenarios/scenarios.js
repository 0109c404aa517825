import { createRepository } from '../../repositories/repository';
import { SCHEMA_VERSION } from '../../services/recordTypes';
import { generateCollection } from './generateCollection';
import { generateDemo } from './generateDemo';
import { generateLongText } from './generateLongText';

async function writeSnapshot(storage, snapshot) {
  const repository = createRepository(storage);
  await repository.load();
  await repository.replaceAll(snapshot);
}

function writeDemo(storage, now, settings) {
  const demo = generateDemo({ now });
  return writeSnapshot(storage, {
    ...demo,
    settings: { ...demo.settings, ...settings },
  });
}

const writeCollection = (storage, now, size) =>
  writeSnapshot(storage, generateCollection({ ...size, seed: 1, now }));

/** By name, the functions that fill an empty `storage` with data as of `now`. */
export const SCENARIOS = {
  demo: (storage, now) => writeDemo(storage, now),

  fahrenheit: (storage, now) => writeDemo(storage, now, { tempUnit: 'F' }),

  single: (storage, now) =>
    writeSnapshot(storage, generateDemo({ now, snakeCount: 1 })),

  longText: (storage, now) => writeSnapshot(storage, generateLongText({ now })),

  small: (storage, now) =>
    writeCollection(storage, now, { snakeCount: 10, recordCount: 13000 }),

  large: (storage, now) =>
    writeCollection(storage, now, { snakeCount: 150, recordCount: 130000 }),

  async damaged(storage, now) {
    await writeDemo(storage, now);
    const document = await storage.getItem('weights');
    await storage.setItem('weights', document.slice(0, document.length / 2));
  },

  async newerVersion(storage, now) {
    await writeDemo(storage, now);
    const settings = JSON.parse(await storage.getItem('settings'));
    await storage.setItem(
      'settings',
      JSON.stringify({ ...settings, schemaVersion: SCHEMA_VERSION + 1 }),
    );
  },
};
