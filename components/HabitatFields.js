import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../hooks/useFormatter';
import { HABITAT_PARAMETERS } from '../services/habitatService';
import { SPACING } from '../theme/metrics';
import AppText from './AppText';
import Card from './Card';
import ChoicePill from './ChoicePill';
import FieldError from './form/FieldError';
import FieldRow from './form/FieldRow';
import NumberField from './form/NumberField';
import TextField from './form/TextField';

function RangeFields({ form, parameter, nextName }) {
  const { t, temperatureUnitLabel } = useFormatter();
  const { name, minField, maxField } = parameter;
  const title = t(`snake.parameters.${name}`);
  const unit =
    name === 'humidity' ? t('common.units.percent') : temperatureUnitLabel;

  return (
    <Card>
      <AppText role="heading" variant="cardTitle">
        {title}
      </AppText>
      <FieldRow>
        <NumberField
          form={form}
          name={minField}
          nextName={maxField}
          label={t('snake.habitat.minimum')}
          aria-label={t('snake.habitat.minimumOf', { title })}
          unit={unit}
          showsError={false}
        />
        <NumberField
          form={form}
          name={maxField}
          nextName={nextName}
          label={t('snake.habitat.maximum')}
          aria-label={t('snake.habitat.maximumOf', { title })}
          unit={unit}
          showsError={false}
        />
      </FieldRow>
      <FieldError
        message={form.getError(minField) ?? form.getError(maxField)}
      />
    </Card>
  );
}

function IntervalChoices({ form, guide }) {
  const { t } = useFormatter();
  const intervals = {
    young: guide.juvenileFeedIntervalDays,
    adult: guide.adultFeedIntervalDays,
  };

  return (
    <View
      role="radiogroup"
      aria-label={t('snake.habitat.guideIntervals')}
      style={styles.choices}
    >
      {Object.entries(intervals).map(([age, count]) => (
        <ChoicePill
          key={age}
          label={t(`snake.habitat.intervals.${age}`, { count })}
          isSelected={form.values.feedIntervalDays === String(count)}
          onPress={() => form.setValue('feedIntervalDays', String(count))}
        />
      ))}
    </View>
  );
}

/** The fields of a habitat `form`. `guide`, if any, offers feeding intervals. */
export default function HabitatFields({ form, guide }) {
  const { t } = useFormatter();
  return (
    <>
      {HABITAT_PARAMETERS.map((parameter, index) => (
        <RangeFields
          key={parameter.name}
          form={form}
          parameter={parameter}
          nextName={
            HABITAT_PARAMETERS[index + 1]?.minField ?? 'feedIntervalDays'
          }
        />
      ))}
      <Card>
        <NumberField
          form={form}
          name="feedIntervalDays"
          nextName="enclosureNote"
          label={t('snake.habitat.feedInterval')}
          unit={t('common.units.days')}
          inputMode="numeric"
        />
        {guide && <IntervalChoices form={form} guide={guide} />}
        <TextField
          form={form}
          name="enclosureNote"
          label={t('snake.habitat.enclosureNote')}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
