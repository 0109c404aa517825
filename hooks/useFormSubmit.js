import { useCloseScreen } from './useCloseScreen';
import { useLeaveGuard } from './useLeaveGuard';
import { useSave } from './useSave';

/**
 * Guards a screen whose `form` has unsaved input. `submit(write, stackAction)`
 * validates, awaits `write(fields)` and then leaves by `stackAction`, a pop by
 * default. `write` returns false to stay on the form.
 */
export function useFormSubmit(form) {
  const closeScreen = useCloseScreen();
  const { save, isSaving } = useSave();
  const allowLeave = useLeaveGuard({ isDirty: form.isDirty });

  function leaveScreen(stackAction) {
    allowLeave();
    closeScreen(stackAction);
  }

  async function submit(write, stackAction) {
    const fields = form.validate();
    if (fields) {
      await save(async () => {
        if ((await write(fields)) !== false) {
          leaveScreen(stackAction);
        }
      });
    }
  }

  return { submit, leaveScreen, isSaving };
}
