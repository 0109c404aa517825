import { useNavigation } from '@react-navigation/native';
import { useLeaveGuard } from './useLeaveGuard';
import { useSave } from './useSave';

/**
 * Guards a screen whose `form` has unsaved input. `submit(write, navigate)`
 * validates, awaits `write(fields)` and then leaves by `navigate`, which goes
 * back by default. `write` returns false to stay on the form.
 */
export function useFormSubmit(form) {
  const navigation = useNavigation();
  const { save, isSaving } = useSave();
  const allowLeave = useLeaveGuard({ isDirty: form.isDirty });

  function leave(navigate = navigation.goBack) {
    allowLeave();
    // The keeper may have gone back while the write was pending.
    if (navigation.isFocused()) {
      navigate();
    }
  }

  async function submit(write, navigate) {
    const fields = form.validate();
    if (fields) {
      await save(async () => {
        if ((await write(fields)) !== false) {
          leave(navigate);
        }
      });
    }
  }

  return { submit, leave, isSaving };
}
