import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormatter } from '../../hooks/useFormatter';
import { selectLoadStatus, selectSnapshot } from '../../store/selectors';
import { toLocalDate } from '../../utils/dates';
import CountTable from './CountTable';
import StepFrame from './StepFrame';

export default function PreviewStep({
  backup,
  fileName,
  hasFailed,
  onRestore,
  onChooseFile,
}) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { formatFullDate, formatTime } = useFormatter();
  const { records } = useSelector(selectSnapshot);
  const isDamaged = useSelector(selectLoadStatus) === 'damaged';
  // Unreadable records are replaced too, although none of them is counted.
  const isReplacing = records.snakes.length > 0 || isDamaged;
  const date = formatFullDate(toLocalDate(backup.createdAt));
  const title = t('backup.restore.backupDate', {
    date,
    time: formatTime(backup.createdAt),
  });

  async function confirmAndRestore() {
    const options = { params: { date }, isDestructive: true };
    if (!isReplacing || (await confirm('backup.restore.dialog', options))) {
      await onRestore();
    }
  }

  const renderNotice = (tone, name) => (
    <Notice
      tone={tone}
      title={t(`backup.restore.${name}.title`)}
      message={t(`backup.restore.${name}.message`)}
    />
  );

  return (
    <StepFrame
      announcement={hasFailed ? t('backup.restore.failed.title') : title}
      footer={
        <Button label={t('backup.restore.start')} onPress={confirmAndRestore} />
      }
    >
      {hasFailed && renderNotice('critical', 'failed')}
      {!backup.isComplete && renderNotice('warn', 'incomplete')}
      {isReplacing
        ? renderNotice('warn', 'replaces')
        : renderNotice('ok', 'nothingReplaced')}
      <RowGroup>
        <ListRow
          icon="save-outline"
          title={title}
          titleVariant="strong"
          subtitle={fileName}
          subtitleLineCount={2}
        />
        <CountTable backup={backup} phoneRecords={records} />
      </RowGroup>
      <Button
        variant="text"
        label={t('backup.restore.chooseAnother')}
        onPress={onChooseFile}
      />
    </StepFrame>
  );
}
