import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ChoicePill from '../../components/ChoicePill';
import Field from '../../components/form/Field';
import FieldError from '../../components/form/FieldError';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import ScrollContent from '../../components/ScrollContent';
import { useFormatter } from '../../hooks/useFormatter';
import {
  assignColumn,
  findColumnField,
  listMissingFields,
  matchColumns,
} from '../../services/csv/columnMatching';
import { listColumns } from '../../services/csv/csvTable';
import { SHEET_TYPES } from '../../services/csv/sheetFields';
import { SPACING } from '../../theme/metrics';
import FieldSheet from './FieldSheet';
import { describeColumn, translateCount } from './importText';
import StepFrame from './StepFrame';
import StepHeading from './StepHeading';

export default function ColumnsStep({ step, onChange, onNext }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { fileName, table, layout } = step;
  const [editedIndex, setEditedIndex] = useState(null);
  const columns = useMemo(() => listColumns(table), [table]);
  const missingLabels = listMissingFields(layout).map(field =>
    t(`csv.fields.${field}`),
  );

  function assignField(fieldName) {
    onChange({ layout: assignColumn(layout, editedIndex, fieldName) });
    setEditedIndex(null);
  }

  function renderColumn({ index, example }) {
    const field = findColumnField(layout, index);
    const label = describeColumn(t, table, index);
    const value = t(field ? `csv.fields.${field}` : 'csv.columns.notImported');
    return (
      <ListRow
        key={index}
        aria-label={t('common.labelledValue', { label, value })}
        title={label}
        subtitle={example}
        subtitleLineCount={1}
        trailing={
          <AppText
            variant={field ? 'labelStrong' : 'body'}
            color={field ? 'accent' : 'textMuted'}
            style={styles.field}
          >
            {value}
          </AppText>
        }
        hasChevron
        onPress={() => setEditedIndex(index)}
      />
    );
  }

  const footer = (
    <>
      {missingLabels.length > 0 && (
        <FieldError
          message={t('csv.columns.missing', {
            fields: missingLabels.join(', '),
          })}
        />
      )}
      <Button
        label={t('common.next')}
        isDisabled={missingLabels.length > 0}
        onPress={onNext}
      />
    </>
  );

  return (
    <StepFrame announcement={t('csv.columns.title')} footer={footer}>
      <ScrollContent>
        <StepHeading
          title={t('csv.columns.title')}
          message={translateCount(
            formatter,
            'csv.columns.message',
            table.rows.length,
            { fileName },
          )}
        />
        <Field label={t('csv.columns.sheetType')}>
          <View
            role="radiogroup"
            aria-label={t('csv.columns.sheetType')}
            style={styles.types}
          >
            {SHEET_TYPES.map(sheetType => (
              <ChoicePill
                key={sheetType}
                label={t(`csv.types.${sheetType}`)}
                isSelected={sheetType === layout.sheetType}
                onPress={() =>
                  onChange({
                    layout: matchColumns(table.headers, sheetType, table.rows),
                  })
                }
              />
            ))}
          </View>
        </Field>
        <RowGroup>{columns.map(renderColumn)}</RowGroup>
      </ScrollContent>
      {editedIndex !== null && (
        <FieldSheet
          columnName={describeColumn(t, table, editedIndex)}
          sheetType={layout.sheetType}
          value={findColumnField(layout, editedIndex)}
          onSelect={assignField}
          onDismiss={() => setEditedIndex(null)}
        />
      )}
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  types: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  field: { maxWidth: '45%', textAlign: 'right' },
});
