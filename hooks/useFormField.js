import { useEffect, useRef } from 'react';

/** Binds a field to `form`, so that it can be focused and scrolled to. */
export function useFormField(form, name) {
  const containerRef = useRef(null);
  const inputRef = useRef(null);
  const { fieldHandles } = form;

  useEffect(() => {
    fieldHandles.set(name, { containerRef, inputRef });
    return () => fieldHandles.delete(name);
  }, [fieldHandles, name]);

  return {
    containerRef,
    inputRef,
    value: form.values[name],
    error: form.getError(name),
    setValue: value => form.setValue(name, value),
  };
}
