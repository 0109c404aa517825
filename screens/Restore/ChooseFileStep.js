import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconBadge from '../../components/IconBadge';
import Notice from '../../components/Notice';
import SnakeIllustration from '../../components/SnakeIllustration';
import { MAX_BACKUP_MEGABYTES } from '../../services/backup/backupFormat';
import StepFrame from './StepFrame';

/** The first step or, with a `refusalCode`, the reason why a file was refused. */
export default function ChooseFileStep({ refusalCode, onChooseFile }) {
  const { t } = useTranslation();

  if (!refusalCode) {
    const title = t('backup.restore.introTitle');
    return (
      <StepFrame
        announcement={title}
        footer={
          <Button
            label={t('backup.restore.chooseFile')}
            onPress={onChooseFile}
          />
        }
      >
        <EmptyState
          illustration={<SnakeIllustration speciesId="ball-python" />}
          title={title}
          message={t('backup.restore.introMessage')}
        />
      </StepFrame>
    );
  }

  const title = t(`backup.restore.refusals.${refusalCode}.title`);
  return (
    <StepFrame
      announcement={title}
      footer={
        <Button
          label={t('backup.restore.chooseAnother')}
          onPress={onChooseFile}
        />
      }
    >
      <EmptyState
        illustration={
          <IconBadge
            icon="alert-circle"
            size={88}
            color="criticalText"
            background="criticalBackground"
          />
        }
        title={title}
        message={t(`backup.restore.refusals.${refusalCode}.message`, {
          megabytes: MAX_BACKUP_MEGABYTES,
        })}
      >
        <Notice tone="info" title={t('backup.restore.unchanged')} />
      </EmptyState>
    </StepFrame>
  );
}
