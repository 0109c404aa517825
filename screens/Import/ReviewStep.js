import { FlatList, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import GroupedCell from '../../components/GroupedCell';
import ListRow from '../../components/ListRow';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import { describeAdditions } from './importText';
import ReviewSummary from './ReviewSummary';
import StepFrame from './StepFrame';

export default function ReviewStep({ step, isSaving, onImport, onRestart }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { sheet, plan } = step;
  const hasAdditions = describeAdditions(formatter, plan).length > 0;
  const textKey = hasAdditions ? 'csv.review.ready' : 'csv.review.empty';

  const renderSkippedRow = ({ item, index }) => (
    <GroupedCell
      isFirst={index === 0}
      isLast={index === plan.skippedRows.length - 1}
    >
      <ListRow
        accessible
        title={t('csv.review.row', { rowNumber: item.rowNumber })}
        subtitle={t(item.key, item.params)}
      />
    </GroupedCell>
  );

  const footer = hasAdditions ? (
    <Button
      label={t(isSaving ? 'csv.review.saving' : 'csv.review.confirm')}
      isBusy={isSaving}
      onPress={onImport}
    />
  ) : (
    <Button label={t('csv.intro.chooseAnother')} onPress={onRestart} />
  );

  return (
    <StepFrame announcement={t(`${textKey}.title`)} footer={footer}>
      <FlatList
        data={plan.skippedRows}
        keyExtractor={item => String(item.rowNumber)}
        renderItem={renderSkippedRow}
        ListHeaderComponent={
          <ReviewSummary textKey={textKey} sheet={sheet} plan={plan} />
        }
        windowSize={5}
        contentContainerStyle={styles.content}
      />
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
});
