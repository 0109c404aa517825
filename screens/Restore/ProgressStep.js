import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ProgressBar from '../../components/ProgressBar';
import StepFrame from './StepFrame';

const STEP_ICONS = {
  reading: 'document-text-outline',
  restoring: 'refresh-outline',
};

export default function ProgressStep({ step, progress }) {
  const { t } = useTranslation();
  const title = t(`backup.restore.${step}Title`);

  return (
    <StepFrame announcement={title}>
      <EmptyState
        icon={STEP_ICONS[step]}
        title={title}
        message={t(`backup.restore.${step}Message`)}
      >
        <ProgressBar label={title} progress={progress} />
      </EmptyState>
    </StepFrame>
  );
}
