import { useTranslation } from 'react-i18next';
import StepScreen from '../../components/StepScreen';

export default function StepFrame(stepProps) {
  const { t } = useTranslation();
  return <StepScreen title={t('csv.title')} {...stepProps} />;
}
