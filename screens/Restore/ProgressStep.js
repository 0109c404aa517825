import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import EmptyState from '../../components/EmptyState';
import ProgressBar from '../../components/ProgressBar';
import { useColors } from '../../hooks/useColors';
import StepFrame from './StepFrame';

const STEP_ICONS = {
  reading: 'document-text-outline',
  restoring: 'refresh-outline',
};

/** Reading the file and the commit report no progress, so 0 shows a spinner. */
export default function ProgressStep({ step, progress }) {
  const { t } = useTranslation();
  const colors = useColors();
  const title = t(`backup.restore.${step}Title`);

  return (
    <StepFrame announcement={title}>
      <EmptyState
        icon={STEP_ICONS[step]}
        title={title}
        message={t(`backup.restore.${step}Message`)}
      >
        {progress > 0 ? (
          <ProgressBar label={title} progress={progress} />
        ) : (
          <ActivityIndicator
            accessible
            role="progressbar"
            aria-label={title}
            color={colors.accent}
          />
        )}
      </EmptyState>
    </StepFrame>
  );
}
