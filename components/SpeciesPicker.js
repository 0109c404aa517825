import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { OTHER_SPECIES } from '../services/forms/snakeForm';
import { GUIDES } from '../services/guideService';
import { SPACING } from '../theme/metrics';
import ChoicePill from './ChoicePill';
import SnakeAvatar from './SnakeAvatar';

const TWO_COLUMN_MAX_FONT_SCALE = 1.3;

/** `value` is a guide id, OTHER_SPECIES, or null while nothing is chosen. */
export default function SpeciesPicker({ value, onChange }) {
  const { t } = useTranslation();
  const hasTwoColumns =
    useWindowDimensions().fontScale <= TWO_COLUMN_MAX_FONT_SCALE;
  const options = [
    ...GUIDES,
    { id: OTHER_SPECIES, commonName: t('snake.otherSpecies') },
  ];

  return (
    <View
      role="radiogroup"
      aria-label={t('snake.fields.species')}
      style={styles.grid}
    >
      {options.map(({ id, commonName }) => (
        <ChoicePill
          key={id}
          label={commonName}
          leading={<SnakeAvatar snake={{ speciesId: id }} size={34} />}
          isSelected={id === value}
          onPress={() => onChange(id)}
          style={hasTwoColumns ? styles.halfWidth : styles.fullWidth}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
  },
  halfWidth: { width: '49%' },
  fullWidth: { width: '100%' },
});
