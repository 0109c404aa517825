import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import LogRow from '../../components/LogRow';
import { useFormatter } from '../../hooks/useFormatter';
import {
  classifyValue,
  HABITAT_PARAMETERS,
  isTemperature,
} from '../../services/habitatService';
import { describeParameterValue } from '../../services/habitatText';
import { SPACING } from '../../theme/metrics';
import ParameterValue from './ParameterValue';

function ReadingRow({ record, snake, habitat }) {
  const formatter = useFormatter();
  const { t, formatDateTime, formatDegrees, formatPercent } = formatter;
  const title = formatDateTime(record.takenAt);

  const columns = HABITAT_PARAMETERS.map(parameter => {
    const value = record[parameter.readingField];
    if (value === null) {
      return { name: parameter.name, text: t('logs.noValue') };
    }
    const comparison = classifyValue(parameter, value, { snake, habitat });
    return {
      name: parameter.name,
      text: isTemperature(parameter)
        ? formatDegrees(value)
        : formatPercent(value),
      spokenText: describeParameterValue(
        parameter,
        value,
        comparison,
        formatter,
      ),
      comparison,
    };
  });

  return (
    <LogRow
      type="readings"
      record={record}
      title={title}
      aria-label={[
        title,
        ...columns.flatMap(column => column.spokenText ?? []),
      ].join('. ')}
      trailing={
        <View style={styles.columns}>
          {columns.map(({ name, text, comparison }) => (
            <View key={name} style={styles.column}>
              <ParameterValue
                variant="label"
                text={text}
                comparison={comparison}
              />
            </View>
          ))}
        </View>
      }
    />
  );
}

export default memo(ReadingRow);

const styles = StyleSheet.create({
  columns: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  column: { minWidth: 38, alignItems: 'flex-end' },
});
