import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import FormScreen from '../../components/form/FormScreen';
import IconButton from '../../components/IconButton';
import SnakeHeading from '../../components/SnakeHeading';

/**
 * The frame of the five log forms; `logForm` comes from useLogForm. `write`
 * replaces its `writeLog`, and `extraButton` goes under Save.
 */
export default function LogFormScaffold({
  logForm,
  title,
  subtitle,
  write = logForm.writeLog,
  hasHeading = true,
  extraButton,
  children,
}) {
  const { t } = useTranslation();
  const { type, form, history, record, isSaving, submit, deleteRecord } =
    logForm;

  return (
    <FormScreen
      form={form}
      title={title ?? t(`logs.${type}.${record ? 'edit' : 'add'}`)}
      trailing={
        record && (
          <IconButton
            icon="trash-outline"
            color="onBrand"
            label={t('common.delete')}
            onPress={deleteRecord}
          />
        )
      }
      footer={
        <>
          <Button
            label={t('common.save')}
            isBusy={isSaving}
            onPress={() => submit(write)}
          />
          {extraButton}
        </>
      }
    >
      {hasHeading && <SnakeHeading snake={history.snake} subtitle={subtitle} />}
      {children}
    </FormScreen>
  );
}
