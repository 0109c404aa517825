import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BottomSheet from '../../components/BottomSheet';
import ChoicePill from '../../components/ChoicePill';
import ScrollContent from '../../components/ScrollContent';
import { getSheetFields } from '../../services/csv/sheetFields';
import { SPACING } from '../../theme/metrics';

/** Picks the field that a column holds; null leaves the column out. */
export default function FieldSheet({
  columnName,
  sheetType,
  value,
  onSelect,
  onDismiss,
}) {
  const { t } = useTranslation();
  const title = t('csv.columns.sheetTitle', { column: columnName });
  const fieldNames = [
    ...getSheetFields(sheetType).map(field => field.name),
    null,
  ];

  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <ScrollContent>
        <View role="radiogroup" aria-label={title} style={styles.choices}>
          {fieldNames.map(fieldName => (
            <ChoicePill
              key={String(fieldName)}
              label={t(
                fieldName
                  ? `csv.fields.${fieldName}`
                  : 'csv.columns.notImported',
              )}
              isSelected={fieldName === value}
              onPress={() => onSelect(fieldName)}
            />
          ))}
        </View>
      </ScrollContent>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
