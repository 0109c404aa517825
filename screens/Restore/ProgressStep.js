import { useTranslation } from 'react-i18next';
import ProgressState from '../../components/ProgressState';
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
      <ProgressState
        icon={STEP_ICONS[step]}
        title={title}
        message={t(`backup.restore.${step}Message`)}
        progress={progress}
      />
    </StepFrame>
  );
}
