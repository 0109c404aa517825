import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import SuccessState from '../../components/SuccessState';
import ScrollContent from '../../components/ScrollContent';
import { useFormatter } from '../../hooks/useFormatter';
import { describeAdditions } from './importText';
import StepFrame from './StepFrame';

export default function DoneStep({ step: { plan }, onRestart }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation();
  const records = describeAdditions(formatter, plan)
    .map(addition => addition.text)
    .join(', ');

  const footer = (
    <>
      <Button
        label={t('csv.done.showOverview')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Overview' })}
      />
      <Button
        variant="text"
        label={t('csv.done.importAnother')}
        onPress={onRestart}
      />
    </>
  );

  return (
    <StepFrame announcement={t('csv.done.title')} footer={footer}>
      <ScrollContent>
        <SuccessState
          title={t('csv.done.title')}
          message={t('csv.done.message', { records })}
        />
      </ScrollContent>
    </StepFrame>
  );
}
