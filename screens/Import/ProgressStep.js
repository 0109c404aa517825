import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ProgressBar from '../../components/ProgressBar';
import ScrollContent from '../../components/ScrollContent';
import StepFrame from './StepFrame';

export default function ProgressStep({ task }) {
  const { t } = useTranslation();
  const title = t(`csv.progress.${task.name}`);

  return (
    <StepFrame announcement={title}>
      <ScrollContent>
        <EmptyState
          icon="document-text-outline"
          title={title}
          message={t('csv.progress.message')}
        >
          <ProgressBar label={title} progress={task.progress} />
        </EmptyState>
      </ScrollContent>
    </StepFrame>
  );
}
