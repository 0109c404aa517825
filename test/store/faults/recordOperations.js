import { StorageError } from '../../../repositories/errors';
import { RECORD_TYPES } from '../../../services/recordTypes';
import { RuleError } from '../../../services/RuleError';
import { addRecords } from '../../../store/collectionThunks';
import {
  addLogs,
  applyUndo,
  deleteLog,
  updateLog,
} from '../../../store/logThunks';
import { selectHistory } from '../../../store/selectors';
import { addSnake, deleteSnake } from '../../../store/snakeThunks';
import {
  buildHabitat,
  buildHealthNote,
  buildOpenShed,
  buildShed,
  buildSnake,
} from '../../builders';
import { pickItem } from './model';

// Each operation takes the `run` under test and a generated `step`, acts on the
// app and updates the model. It does nothing when it has no record to act on.

const pickRecord = ({ model }, type, step) =>
  pickItem(model.listVisible(type), step);

function buildLog({ logType, isOpenShed, notesLength }, snakeId) {
  const buildAnyShed = isOpenShed ? buildOpenShed : buildShed;
  const build = logType === 'sheds' ? buildAnyShed : buildHealthNote;
  return build({ snakeId, notes: 'x'.repeat(notesLength) });
}

const isSecondOpenShed = ({ model }, log) =>
  log.endDate === null &&
  model
    .listVisible('sheds')
    .some(
      ({ id, snakeId, endDate }) =>
        id !== log.id && snakeId === log.snakeId && endDate === null,
    );

/** Expects `thunk` to fail exactly when it must; otherwise calls `onSuccess`. */
async function expectWrite(run, step, { thunk, breaksRule, onSuccess }) {
  if (step.failsWrite) {
    run.storage.failNextWrite();
  }
  const [outcome] = await Promise.allSettled([run.app.dispatch(thunk)]);
  run.storage.clearFaults();

  if (breaksRule) {
    expect(outcome.reason).toBeInstanceOf(RuleError);
  } else if (run.model.isDamaged || step.failsWrite) {
    expect(outcome.reason).toBeInstanceOf(StorageError);
  } else {
    expect(outcome.reason).toBeUndefined();
    onSuccess(outcome.value);
  }
}

/** These need every record on screen, as the keeper picks one of them. */
export const RECORD_OPERATIONS = {
  addSnake: (run, step) =>
    expectWrite(run, step, {
      thunk: addSnake({
        snakeFields: buildSnake(),
        habitatFields: buildHabitat(),
        firstWeightGrams: 100,
      }),
      onSuccess(snakeId) {
        const history = run.app.select(selectHistory, snakeId);
        run.model.put('snakes', history.snake);
        run.model.put('habitats', history.habitat);
        run.model.put('weights', history.weights[0]);
      },
    }),

  async deleteSnake(run, step) {
    const { model } = run;
    const snake = pickRecord(run, 'snakes', step);
    const isOwned = record => (record.snakeId ?? record.id) === snake.id;
    function onSuccess() {
      for (const type of RECORD_TYPES) {
        const records = model.listStored(type).filter(isOwned);
        records.forEach(record => model.remove(type, record));
      }
      if (model.deletedLog && isOwned(model.deletedLog.record)) {
        model.deletedLog = null;
      }
    }
    if (snake) {
      await expectWrite(run, step, { thunk: deleteSnake(snake.id), onSuccess });
    }
  },

  async addLog(run, step) {
    const snake = pickRecord(run, 'snakes', step);
    if (snake) {
      const log = buildLog(step, snake.id);
      await expectWrite(run, step, {
        thunk: addLogs(step.logType, [log]),
        breaksRule: isSecondOpenShed(run, log),
        onSuccess: ([{ id, createdAt }]) =>
          run.model.put(step.logType, { ...log, id, createdAt }),
      });
    }
  },

  async editLog(run, step) {
    const record = pickRecord(run, step.logType, step);
    if (record) {
      const { id, snakeId, createdAt } = record;
      const log = { ...buildLog(step, snakeId), id, createdAt };
      await expectWrite(run, step, {
        thunk: updateLog(step.logType, log),
        breaksRule: isSecondOpenShed(run, log),
        onSuccess: () => run.model.put(step.logType, log),
      });
    }
  },

  async deleteLog(run, step) {
    const type = step.logType;
    const record = pickRecord(run, type, step);
    function onSuccess() {
      run.model.remove(type, record);
      run.model.deletedLog = { type, record };
    }
    if (record) {
      const thunk = deleteLog(type, record);
      await expectWrite(run, step, { thunk, onSuccess });
    }
  },

  async undo(run, step) {
    const { model } = run;
    if (model.deletedLog === null) {
      await run.app.dispatch(applyUndo());
      return;
    }
    const { type, record } = model.deletedLog;
    const breaksRule = isSecondOpenShed(run, record);
    function onSuccess() {
      model.put(type, record);
      model.deletedLog = null;
    }
    await expectWrite(run, step, { thunk: applyUndo(), breaksRule, onSuccess });
    if (breaksRule) {
      model.deletedLog = null;
    }
  },

  /** Imports a new snake with two logs, and a log for an existing snake. */
  async importRecords(run, step) {
    const log = buildLog(step, null);
    const snakeId = `snake-of-${log.id}`;
    const otherSnakeId = pickRecord(run, 'snakes', step)?.id ?? snakeId;
    const notesStep = { ...step, logType: 'healthNotes' };
    const records = {
      snakes: [buildSnake({ id: snakeId })],
      habitats: [buildHabitat({ snakeId })],
      sheds: [],
      healthNotes: [buildLog(notesStep, snakeId), buildLog(notesStep, snakeId)],
    };
    const otherLog = { ...log, snakeId: otherSnakeId };
    records[step.logType].push(otherLog);
    await expectWrite(run, step, {
      thunk: addRecords(records),
      breaksRule: isSecondOpenShed(run, otherLog),
      onSuccess: () =>
        Object.entries(records).forEach(([type, list]) =>
          list.forEach(record => run.model.put(type, record)),
        ),
    });
  },
};
