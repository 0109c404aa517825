import { useState } from 'react';
import { useFormField } from '../../hooks/useFormField';
import AppText from '../AppText';
import Field from './Field';
import InputFrame from './InputFrame';
import InputText from './InputText';

/** The keyboard's Next key moves to the field `nextName` of the same `form`. */
export default function TextField({
  form,
  name,
  nextName,
  label,
  hint,
  unit,
  showsError = true,
  ...inputProps
}) {
  const { containerRef, inputRef, value, error, setValue } = useFormField(
    form,
    name,
  );
  const [isFocused, setIsFocused] = useState(false);

  const nextKeyProps = {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () =>
      form.fieldHandles.get(nextName).inputRef.current.focus(),
  };

  return (
    <Field
      ref={containerRef}
      label={label}
      hint={hint}
      error={showsError ? error : undefined}
    >
      <InputFrame isInvalid={Boolean(error)} isFocused={isFocused}>
        <InputText
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? unit}
          value={value}
          onChangeText={setValue}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          {...(nextName && nextKeyProps)}
          {...inputProps}
        />
        {unit && (
          <AppText color="textMuted" aria-hidden>
            {unit}
          </AppText>
        )}
      </InputFrame>
    </Field>
  );
}
