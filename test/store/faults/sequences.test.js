import fc from 'fast-check';
import { createRepository } from '../../../repositories/repository';
import { RECORD_TYPES } from '../../../services/recordTypes';
import { selectLoadStatus, selectSnapshot } from '../../../store/selectors';
import { createFakeDeviceServices } from '../../fakeDeviceServices';
import { createFakeStorage } from '../../fakeStorage';
import { createModel, listChunkKeys, readChunk } from './model';
import { LAUNCH_OPERATIONS } from './launchOperations';
import { RECORD_OPERATIONS } from './recordOperations';
import { launchStoreOn } from '../launchStore';

const SEED = 20260615;
const SEQUENCE_COUNT = 1000;

const OPERATION_WEIGHTS = {
  addSnake: 2,
  addLog: 6,
  editLog: 5,
  deleteLog: 4,
  undo: 4,
  importRecords: 4,
  deleteSnake: 1,
  restart: 2,
  restartWithReadFailure: 1,
  corruptChunk: 1,
  discardUnreadable: 4,
};

const stepArbitrary = fc.record({
  operation: fc.oneof(
    ...Object.entries(OPERATION_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  index: fc.nat(100),
  variant: fc.nat(5),
  logType: fc.constantFrom('healthNotes', 'sheds'),
  corruptType: fc.constantFrom('snakes', 'habitats', 'healthNotes', 'sheds'),
  isOpenShed: fc.boolean(),
  // Long notes let a few records fill a chunk, so edits move them between chunks.
  notesLength: fc.constantFrom(0, 1, 10, 100, 90000, 170000),
  failsWrite: fc.constantFrom(false, false, false, false, true),
});

// Every sequence starts with one snake, whose notes take two chunks.
const FIRST_STEP = {
  operation: 'importRecords',
  index: 0,
  logType: 'healthNotes',
  notesLength: 90000,
};

async function startRun(deviceServices) {
  const run = {
    storage: createFakeStorage(),
    model: createModel(),
    async restart() {
      const repository = createRepository(run.storage);
      run.app = await launchStoreOn(repository, deviceServices);
      Object.assign(run.model, {
        isDamaged: run.model.corruptEntries.size > 0,
        isPartlyLoaded: false,
        deletedLog: null,
      });
    },
  };
  await run.restart();
  return run;
}

/** Returns one sorted line for each record, with long notes as their length. */
const describeRecords = listRecords =>
  RECORD_TYPES.flatMap(type =>
    listRecords(type).map(record =>
      JSON.stringify({ type, ...record, notes: record.notes?.length }),
    ),
  )
    .sort()
    .join('\n');

function expectModelState({ app, model, storage }) {
  const listStored = type =>
    listChunkKeys(storage, type).flatMap(key => readChunk(storage, key));
  expect(describeRecords(listStored)).toBe(describeRecords(model.listStored));

  for (const [key, text] of model.corruptEntries) {
    expect(storage.entries.get(key)).toBe(text);
  }

  expect(app.select(selectLoadStatus)).toBe(
    model.isDamaged ? 'damaged' : 'ready',
  );
  if (!model.isPartlyLoaded) {
    const { records } = app.select(selectSnapshot);
    expect(describeRecords(type => records[type])).toBe(
      describeRecords(model.listVisible),
    );
  }
}

function performStep(run, step) {
  const launchOperation = LAUNCH_OPERATIONS[step.operation];
  if (launchOperation) {
    return launchOperation(run, step);
  }
  // A partly loaded app lacks records that the other operations could pick.
  const operation = run.model.isPartlyLoaded ? 'addSnake' : step.operation;
  return RECORD_OPERATIONS[operation](run, step);
}

test('no acknowledged record is lost and no operation is half applied', async () => {
  const deviceServices = createFakeDeviceServices();
  const stepsArbitrary = fc.array(stepArbitrary, {
    maxLength: 20,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const run = await startRun(deviceServices);
      for (const step of [FIRST_STEP, ...steps]) {
        await performStep(run, step);
        expectModelState(run);
      }
      await run.restart();
      expectModelState(run);
    }),
    { seed: SEED, numRuns: SEQUENCE_COUNT },
  );
}, 180000);
