import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import SuccessState from '../../components/SuccessState';
import Notice from '../../components/Notice';
import { selectSettings } from '../../store/selectors';
import StepFrame from './StepFrame';

export default function DoneStep({ snakeCount, hadReminders }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reminderTime } = useSelector(selectSettings);
  const title = t('backup.restore.doneTitle');

  const showOverview = () => navigation.popTo('Tabs', { screen: 'Overview' });

  return (
    <StepFrame
      announcement={title}
      footer={
        <Button
          label={t('backup.restore.showOverview')}
          onPress={showOverview}
        />
      }
    >
      <SuccessState
        title={title}
        message={t('backup.restore.doneMessage', { count: snakeCount })}
      >
        {hadReminders && reminderTime === null && (
          <Notice
            tone="info"
            title={t('backup.restore.remindersOff.title')}
            message={t('backup.restore.remindersOff.message')}
          />
        )}
      </SuccessState>
    </StepFrame>
  );
}
