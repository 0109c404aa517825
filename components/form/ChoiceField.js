import { useTranslation } from 'react-i18next';
import { useFormField } from '../../hooks/useFormField';
import SegmentedControl from '../SegmentedControl';
import Field from './Field';

/** Each of `choices` is labelled by the translation `<choicesKey>.<choice>`. */
export default function ChoiceField({
  form,
  name,
  label,
  hint,
  choices,
  choicesKey,
}) {
  const { t } = useTranslation();
  const { containerRef, value, error, setValue } = useFormField(form, name);
  const options = choices.map(choice => ({
    value: choice,
    label: t(`${choicesKey}.${choice}`),
  }));

  return (
    <Field ref={containerRef} label={label} hint={hint} error={error}>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={setValue}
      />
    </Field>
  );
}
