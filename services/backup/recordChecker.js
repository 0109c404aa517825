import { findInvalidField } from '../recordShapes';
import { RECORD_TYPES } from '../recordTypes';

/**
 * Creates the one check that both writing and reading a backup apply. Pass it
 * every record, snakes first; it remembers the records that it accepted.
 * It returns the reason why a record is not restorable, or null.
 */
export function createRecordChecker() {
  const idsByType = Object.fromEntries(
    RECORD_TYPES.map(type => [type, new Set()]),
  );
  const snakeIdsWithHabitat = new Set();

  return function checkRecord(type, record) {
    const invalidField = findInvalidField(type, record);
    if (invalidField !== null) {
      return `invalid field ${invalidField}`;
    }
    if (idsByType[type].has(record.id)) {
      return `duplicate id ${record.id}`;
    }
    if (type !== 'snakes' && !idsByType.snakes.has(record.snakeId)) {
      return `unknown snakeId ${record.snakeId}`;
    }
    if (type === 'habitats') {
      if (snakeIdsWithHabitat.has(record.snakeId)) {
        return `second habitat for snakeId ${record.snakeId}`;
      }
      snakeIdsWithHabitat.add(record.snakeId);
    }
    idsByType[type].add(record.id);
    return null;
  };
}
