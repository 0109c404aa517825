import { StorageError } from '../../repositories/errors';
import {
  addRecords,
  deleteAllData,
  replaceCollection,
} from '../../store/collectionThunks';
import {
  addLogs,
  applyUndo,
  deleteLog,
  updateLog,
} from '../../store/logThunks';
import { selectHistory, selectPendingUndo } from '../../store/selectors';
import { deleteSnake } from '../../store/snakeThunks';
import {
  buildHistory,
  buildOpenShed,
  buildShed,
  buildSnapshot,
  buildWeight,
  getDateDaysAgo,
  NOW,
  SNAKE_ID,
  TODAY,
} from '../builders';
import { freezeClock, launchStore } from './launchStore';

freezeClock();

const OPEN_SHED_ERROR = { messageKey: 'validation.openShedExists' };
const NOT_FOUND_ERROR = { messageKey: 'validation.recordNotFound' };

const weight = buildWeight();
const launchWithWeight = () => launchStore(buildHistory({ weights: [weight] }));
const addWeight = fields =>
  addLogs('weights', [{ snakeId: SNAKE_ID, date: TODAY, grams: 1, ...fields }]);
const addOpenShed = () => addLogs('sheds', [buildOpenShed()]);

function expectLogs({ repository, select }, type, expectedLogs) {
  expect(select(selectHistory, SNAKE_ID)[type]).toEqual(expectedLogs);
  expect(new Set(repository.getSnapshot().records[type])).toEqual(
    new Set(expectedLogs),
  );
}

describe('addLogs', () => {
  test('stores the fields with an id and the creation time', async () => {
    const app = await launchStore(buildHistory());

    const logs = await app.dispatch(addWeight({ grams: 90 }));

    expect(logs).toEqual([
      {
        id: expect.any(String),
        snakeId: SNAKE_ID,
        createdAt: NOW.toISOString(),
        date: TODAY,
        grams: 90,
      },
    ]);
    expectLogs(app, 'weights', logs);
  });

  test('puts a backdated log after newer ones', async () => {
    const app = await launchWithWeight();

    const [log] = await app.dispatch(addWeight({ date: getDateDaysAgo(1) }));

    expectLogs(app, 'weights', [weight, log]);
  });

  test('puts the later log of a date first, even with the clock set back', async () => {
    const app = await launchStore(buildHistory());
    const [earlierLog] = await app.dispatch(addWeight());
    jest.setSystemTime(NOW - 60000);

    const [laterLog] = await app.dispatch(addWeight());

    expectLogs(app, 'weights', [laterLog, earlierLog]);
  });

  test('leaves the state unchanged when the write fails', async () => {
    const app = await launchStore(buildHistory());
    app.repository.failNextWrite();

    await expect(app.dispatch(addWeight())).rejects.toThrow(StorageError);

    expectLogs(app, 'weights', []);
  });

  test('is refused while the deletion of its snake is queued', async () => {
    const app = await launchStore(buildHistory());

    app.dispatch(deleteSnake(SNAKE_ID));

    await expect(app.dispatch(addWeight())).rejects.toMatchObject(
      NOT_FOUND_ERROR,
    );
  });
});

describe('updateLog', () => {
  test('stores the edit and keeps createdAt', async () => {
    const app = await launchWithWeight();
    const edit = { ...weight, grams: 5, createdAt: NOW.toISOString() };

    await app.dispatch(updateLog('weights', edit));

    expectLogs(app, 'weights', [{ ...weight, grams: 5 }]);
  });

  test('is refused for a deleted log', async () => {
    const app = await launchStore(buildHistory());

    await expect(
      app.dispatch(updateLog('weights', weight)),
    ).rejects.toMatchObject(NOT_FOUND_ERROR);
  });
});

describe('one open shed', () => {
  const finishedShed = buildShed();

  test.each([
    ['addLogs', addOpenShed],
    ['addRecords', () => addRecords({ sheds: [buildOpenShed()] })],
    [
      'updateLog',
      () =>
        updateLog('sheds', { ...finishedShed, endDate: null, quality: null }),
    ],
  ])('%s is refused behind a queued open shed', async (_, createThunk) => {
    const app = await launchStore(buildHistory({ sheds: [finishedShed] }));

    app.dispatch(addOpenShed());

    await expect(app.dispatch(createThunk())).rejects.toMatchObject(
      OPEN_SHED_ERROR,
    );
  });

  test('the open shed itself can be edited', async () => {
    const shed = buildOpenShed();
    const app = await launchStore(buildHistory({ sheds: [shed] }));

    await app.dispatch(updateLog('sheds', { ...shed, notes: 'Blue eyes' }));

    expectLogs(app, 'sheds', [{ ...shed, notes: 'Blue eyes' }]);
  });

  test('an undo that would open a second shed is refused and cleared', async () => {
    const shed = buildOpenShed();
    const app = await launchStore(buildHistory({ sheds: [shed] }));
    await app.dispatch(deleteLog('sheds', shed));
    await app.dispatch(addOpenShed());

    await expect(app.dispatch(applyUndo())).rejects.toMatchObject(
      OPEN_SHED_ERROR,
    );

    expect(app.select(selectPendingUndo)).toBeNull();
  });
});

describe('delete and undo', () => {
  async function launchAndDeleteWeight() {
    const app = await launchWithWeight();
    await app.dispatch(deleteLog('weights', weight));
    return app;
  }

  test('deleteLog deletes at once', async () => {
    expectLogs(await launchAndDeleteWeight(), 'weights', []);
  });

  test('undo restores the identical record', async () => {
    const app = await launchAndDeleteWeight();

    await app.dispatch(applyUndo());

    expectLogs(app, 'weights', [weight]);
  });

  test('deleting twice keeps the undo of the first deletion', async () => {
    const app = await launchAndDeleteWeight();
    const pendingUndo = app.select(selectPendingUndo);

    await app.dispatch(deleteLog('weights', weight));

    expect(app.select(selectPendingUndo)).toBe(pendingUndo);
  });

  test('a failed undo can be tried again', async () => {
    const app = await launchAndDeleteWeight();
    app.repository.failNextWrite();
    await expect(app.dispatch(applyUndo())).rejects.toThrow(StorageError);

    await app.dispatch(applyUndo());

    expectLogs(app, 'weights', [weight]);
  });

  test.each([
    ['undoing', applyUndo],
    ['deleting the snake', () => deleteSnake(SNAKE_ID)],
    ['deleting all data', deleteAllData],
    ['a restore', () => replaceCollection(buildSnapshot([buildHistory()]))],
  ])('%s clears the pending undo', async (_, createThunk) => {
    const app = await launchAndDeleteWeight();

    await app.dispatch(createThunk());

    expect(app.select(selectPendingUndo)).toBeNull();
  });

  test('one undo removes every log of an undoable batch', async () => {
    const app = await launchStore(
      buildHistory(),
      buildHistory({ snake: { id: 'other' } }),
    );
    const entries = [buildWeight(), buildWeight({ snakeId: 'other' })];
    await app.dispatch(addLogs('weights', entries, { isUndoable: true }));

    await app.dispatch(applyUndo());

    expectLogs(app, 'weights', []);
  });
});
