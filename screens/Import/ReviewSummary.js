import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import ListRow from '../../components/ListRow';
import { LOG_APPEARANCE } from '../../components/logTypes';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import SectionTitle from '../../components/SectionTitle';
import { useFormatter } from '../../hooks/useFormatter';
import { listIgnoredColumns } from '../../services/csv/csvTable';
import { SPACING } from '../../theme/metrics';
import {
  describeAdditions,
  describeColumn,
  describeCounts,
  describeDetails,
  translateCount,
} from './importText';
import StepHeading from './StepHeading';

const OTHER_ICONS = { snakes: 'albums', habitats: 'home' };

function CountSection({ title, counts, detailsByType }) {
  return (
    counts.length > 0 && (
      <>
        <SectionTitle>{title}</SectionTitle>
        <RowGroup>
          {counts.map(({ type, text }) => (
            <ListRow
              key={type}
              icon={LOG_APPEARANCE[type]?.icon ?? OTHER_ICONS[type]}
              title={text}
              subtitle={detailsByType?.[type]}
              subtitleLineCount={3}
            />
          ))}
        </RowGroup>
      </>
    )
  );
}

/** Everything in the review above the list of skipped rows. */
export default function ReviewSummary({ textKey, sheet, plan }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { table, layout } = sheet;
  const ignoredIndexes = useMemo(
    () => listIgnoredColumns(table, layout),
    [table, layout],
  );
  const detailsByType = useMemo(
    () => describeDetails(formatter, plan),
    [formatter, plan],
  );
  const assumptions = Object.entries(plan.assumptionCounts).map(
    ([name, count]) =>
      translateCount(formatter, `csv.review.assumptions.${name}`, count),
  );
  const archivedSnakes = plan.records.snakes.filter(snake => snake.archive);

  return (
    <View style={styles.summary}>
      <StepHeading
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
      />
      <CountSection
        title={t('csv.review.added')}
        counts={describeAdditions(formatter, plan)}
        detailsByType={detailsByType}
      />
      {archivedSnakes.length > 0 && (
        <Notice
          tone="info"
          title={translateCount(
            formatter,
            'csv.review.archived',
            archivedSnakes.length,
          )}
          message={t('csv.review.archivedMessage', {
            count: archivedSnakes.length,
            name: archivedSnakes[0].name,
          })}
        />
      )}
      {assumptions.length > 0 && (
        <Notice
          tone="info"
          title={t('csv.review.assumptionsTitle')}
          message={assumptions.join('\n')}
        />
      )}
      <CountSection
        title={t('csv.review.duplicates')}
        counts={describeCounts(formatter, plan.duplicateCounts)}
      />
      {ignoredIndexes.length > 0 && (
        <Notice
          tone="warn"
          title={t('csv.review.ignoredColumns')}
          message={ignoredIndexes
            .map(index => describeColumn(t, table, index))
            .join(', ')}
        />
      )}
      {plan.skippedRows.length > 0 && (
        <SectionTitle>
          {translateCount(
            formatter,
            'csv.review.skipped',
            plan.skippedRows.length,
          )}
        </SectionTitle>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, marginBottom: SPACING.md },
});
