import { useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useFormatter } from './useFormatter';

/**
 * Holds the state of one form from services/forms. `fields` is the record to
 * edit, or null; `presetValues` override the initial values. Errors appear
 * after the first failed `validate()` and then follow each change.
 */
export function useForm({
  getFormValues,
  validateForm,
  fields = null,
  history,
  presetValues,
}) {
  const { t, tempUnit } = useFormatter();
  const createContext = original => ({
    now: new Date(),
    tempUnit,
    original,
    history,
  });
  const createSource = original => ({
    original,
    values: {
      ...getFormValues(original, createContext(original)),
      ...presetValues,
    },
  });

  const [initialSource] = useState(() => createSource(fields));
  const [source, setSource] = useState(initialSource);
  const [values, setValues] = useState(source.values);
  const [failureCount, setFailureCount] = useState(0);
  const fieldHandles = useRef(new Map()).current;

  const runValidation = () =>
    validateForm(values, createContext(source.original));
  const errors = failureCount > 0 ? runValidation().errors : {};

  return {
    values,
    failureCount,
    /** Field name to `{ containerRef, inputRef }`, in mount order. */
    fieldHandles,
    /** Whether the values differ from those that the form opened with. */
    isDirty: !shallowEqual(values, initialSource.values),
    /** Whether the values differ from the fields that were last loaded. */
    isEdited: !shallowEqual(values, source.values),

    getError: name => errors[name] && t(errors[name].key, errors[name].params),

    setValue(name, value) {
      setValues(current => ({ ...current, [name]: value }));
    },

    loadFields(nextFields) {
      const nextSource = createSource(nextFields);
      setSource(nextSource);
      setValues(nextSource.values);
      setFailureCount(0);
    },

    /** Returns the parsed fields, or null after revealing the errors. */
    validate() {
      const result = runValidation();
      if (Object.keys(result.errors).length > 0) {
        setFailureCount(count => count + 1);
        return null;
      }
      return result.fields;
    },
  };
}
