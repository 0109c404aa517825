import { StyleSheet, View } from 'react-native';
import FieldError from '../../components/form/FieldError';
import NumberField from '../../components/form/NumberField';
import { useFormatter } from '../../hooks/useFormatter';
import { useFormField } from '../../hooks/useFormField';
import {
  HABITAT_PARAMETERS,
  isTemperature,
} from '../../services/habitatService';
import { formatIdealRange } from '../../services/habitatText';
import { SPACING } from '../../theme/metrics';

/** With a `habitat`, each empty field shows its ideal range. */
export default function ReadingValueFields({ form, habitat }) {
  const formatter = useFormatter();
  const { t, temperatureUnitLabel } = formatter;
  const { containerRef, error } = useFormField(form, 'values');

  return (
    <View ref={containerRef} collapsable={false} style={styles.fields}>
      {HABITAT_PARAMETERS.map((parameter, index) => (
        <NumberField
          key={parameter.name}
          form={form}
          name={parameter.readingField}
          nextName={HABITAT_PARAMETERS[index + 1]?.readingField}
          label={t(`snake.parameters.${parameter.name}`)}
          placeholder={
            habitat
              ? formatIdealRange(parameter, habitat, formatter)
              : undefined
          }
          unit={
            isTemperature(parameter)
              ? temperatureUnitLabel
              : t('common.units.percent')
          }
        />
      ))}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
});
