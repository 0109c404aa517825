import { useTranslation } from 'react-i18next';
import TextField from '../../components/form/TextField';

export default function NotesField({ form, placeholder }) {
  const { t } = useTranslation();
  return (
    <TextField
      multiline
      form={form}
      name="notes"
      label={t('logs.notes')}
      placeholder={placeholder}
    />
  );
}
