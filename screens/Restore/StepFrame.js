import { useTranslation } from 'react-i18next';
import ScrollContent from '../../components/ScrollContent';
import StepScreen from '../../components/StepScreen';

export default function StepFrame({ children, ...stepProps }) {
  const { t } = useTranslation();
  return (
    <StepScreen title={t('backup.restore.title')} {...stepProps}>
      <ScrollContent>{children}</ScrollContent>
    </StepScreen>
  );
}
