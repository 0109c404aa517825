import { useTranslation } from 'react-i18next';
import { PREY_STAGES, PREY_TYPES } from '../services/recordTypes';
import ChoiceField from './form/ChoiceField';
import FieldRow from './form/FieldRow';
import NumberField from './form/NumberField';

/** The prey fields of a feeding `form`. */
export default function MealFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        form={form}
        name="preyType"
        label={t('logs.feedings.preyType')}
        choices={PREY_TYPES}
        choicesKey="logs.preyTypes"
      />
      <ChoiceField
        form={form}
        name="preyStage"
        label={t('logs.feedings.preyStage')}
        choices={PREY_STAGES}
        choicesKey="logs.preyStages"
      />
      <FieldRow minColumnWidth={150}>
        <NumberField
          form={form}
          name="preyGrams"
          nextName="preyCount"
          label={t('logs.feedings.preyGrams')}
          unit={t('common.units.grams')}
        />
        <NumberField
          form={form}
          name="preyCount"
          label={t('logs.feedings.preyCount')}
          inputMode="numeric"
        />
      </FieldRow>
    </>
  );
}
