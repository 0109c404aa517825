import { checkEntryRules } from '../../../services/entryRules';
import { isValidRecord } from '../../../services/recordShapes';
import { RECORD_TYPES } from '../../../services/recordTypes';

/** Lists the records of `snapshot` that a keeper could not have entered by `now`. */
export function listInvalidRecords(snapshot, now) {
  return RECORD_TYPES.flatMap(type =>
    snapshot.records[type].filter(record => {
      const errors = checkEntryRules(type, record, { now, tempUnit: 'C' });
      return !isValidRecord(type, record) || Object.keys(errors).length > 0;
    }),
  );
}
