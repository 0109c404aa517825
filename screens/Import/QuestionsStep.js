import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChoicePill from '../../components/ChoicePill';
import ScrollContent from '../../components/ScrollContent';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import StepFrame from './StepFrame';
import StepHeading from './StepHeading';

// Each option shows what the example becomes. "1,250 g" would restate the
// question, so a separator's options are written without one.
const OPTION_FORMATTERS = {
  dateOrder: ({ formatFullDate }, { result }) => formatFullDate(result),
  separatorRole: ({ t }, { result }) =>
    t('csv.questions.units.g', { number: result }),
  temperatureUnit: formatUnitOption,
  weightUnit: formatUnitOption,
};

function formatUnitOption({ t, formatNumber }, { value, result }) {
  return t(`csv.questions.units.${value}`, { number: formatNumber(result) });
}

export default function QuestionsStep({ step, onChange, onNext }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { sheet, questions } = step;
  const title = t('csv.questions.title', { count: questions.length });
  const isAnswered = questions.every(({ name }) => name in sheet.format);

  const setAnswer = (name, value) =>
    onChange({
      sheet: { ...sheet, format: { ...sheet.format, [name]: value } },
    });

  function renderQuestion({ name, rowNumber, text, options }) {
    const prompt = t(`csv.questions.${name}`, { text });
    return (
      <Card key={name}>
        <View>
          <AppText role="heading" variant="cardTitle">
            {prompt}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {t('csv.questions.source', { rowNumber })}
          </AppText>
        </View>
        <View role="radiogroup" aria-label={prompt} style={styles.options}>
          {options.map(option => (
            <ChoicePill
              key={option.value}
              label={OPTION_FORMATTERS[name](formatter, option)}
              isSelected={sheet.format[name] === option.value}
              onPress={() => setAnswer(name, option.value)}
            />
          ))}
        </View>
      </Card>
    );
  }

  return (
    <StepFrame
      announcement={title}
      footer={
        <Button
          label={t('common.next')}
          isDisabled={!isAnswered}
          onPress={onNext}
        />
      }
    >
      <ScrollContent>
        <StepHeading title={title} message={t('csv.questions.message')} />
        {questions.map(renderQuestion)}
      </ScrollContent>
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
});
