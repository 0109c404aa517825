import { createRepository } from '../../repositories/repository';
import { createFakeStorage } from '../fakeStorage';
import entries from '../fixtures/storage-v1.json';

// The fixture is what phones hold. Never edit it: change the code to open it.

const loadFixture = () => createRepository(createFakeStorage(entries)).load();
const parseEntries = (...keys) => keys.flatMap(key => JSON.parse(entries[key]));

test('version 1 storage opens with every record', async () => {
  expect(await loadFixture()).toMatchObject({
    status: 'ready',
    records: {
      snakes: parseEntries('snakes'),
      habitats: parseEntries('habitats'),
      readings: parseEntries('readings', 'readings:2'),
      weights: parseEntries('weights'),
      feedings: parseEntries('feedings'),
      sheds: parseEntries('sheds'),
      healthNotes: parseEntries('healthNotes'),
    },
  });
});

test('version 1 storage opens with its settings', async () => {
  expect((await loadFixture()).settings).toMatchObject({
    tempUnit: 'F',
    reminderTime: '18:30',
    lastBackupAt: '2026-05-01T12:00:00.000Z',
  });
});
