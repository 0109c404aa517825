import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import NumberField from '../../components/form/NumberField';
import SnakeAvatar from '../../components/SnakeAvatar';

export default function WeightStep({ form, snakeValues }) {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        illustration={
          <SnakeAvatar
            snake={snakeValues}
            pickedPhotoUri={snakeValues.pickedPhotoUri}
            size={96}
          />
        }
        title={t('snake.add.weightTitle', { name: snakeValues.name.trim() })}
        message={t('snake.add.weightMessage')}
      />
      <NumberField
        form={form}
        name="grams"
        label={t('snake.add.firstWeight')}
        hint={t('logs.weights.hint')}
        unit={t('common.units.grams')}
      />
    </>
  );
}
