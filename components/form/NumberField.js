import TextField from './TextField';

export default function NumberField(fieldProps) {
  return <TextField inputMode="decimal" selectTextOnFocus {...fieldProps} />;
}
