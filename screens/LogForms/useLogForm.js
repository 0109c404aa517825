import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useDeleteLog } from '../../hooks/useDeleteLog';
import { useForm } from '../../hooks/useForm';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useHistory } from '../../hooks/useHistory';
import { addLogs, updateLog } from '../../store/logThunks';

/**
 * The state of a log form. The route's params are `{ snakeId }`, with
 * `recordId` to edit a record. `formOptions` go to useForm.
 */
export function useLogForm(type, formOptions) {
  const dispatch = useDispatch();
  const { snakeId, recordId } = useRoute().params;
  const history = useHistory(snakeId);
  // Held in state, so that the form outlives the deletion of its record.
  const [record] = useState(() =>
    recordId ? history[type].find(({ id }) => id === recordId) : null,
  );
  const form = useForm({ ...formOptions, fields: record, history });
  const { submit, leaveScreen, isSaving } = useFormSubmit(form);
  const deleteWithUndo = useDeleteLog();

  const writeLog = fields =>
    dispatch(
      record
        ? updateLog(type, { ...record, ...fields })
        : addLogs(type, [{ ...fields, snakeId }]),
    );

  async function deleteRecord() {
    if (await deleteWithUndo(type, record)) {
      leaveScreen();
    }
  }

  return {
    type,
    form,
    history,
    record,
    isSaving,
    submit,
    writeLog,
    deleteRecord,
  };
}
