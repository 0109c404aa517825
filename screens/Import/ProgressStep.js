import { useTranslation } from 'react-i18next';
import ProgressState from '../../components/ProgressState';
import ScrollContent from '../../components/ScrollContent';
import StepFrame from './StepFrame';

export default function ProgressStep({ task }) {
  const { t } = useTranslation();
  const title = t(`csv.progress.${task.name}`);

  return (
    <StepFrame announcement={title}>
      <ScrollContent>
        <ProgressState
          icon="document-text-outline"
          title={title}
          message={t('csv.progress.message')}
          progress={task.progress}
        />
      </ScrollContent>
    </StepFrame>
  );
}
